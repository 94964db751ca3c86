import { useState, type ReactNode } from 'react';
import type { CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Choices';
import { layout } from '@/components/layout';
import { AccessNotice } from '@/components/tool/AccessNotice';
import { GUTTER } from '@/constants/theme';
import { CARD_SIDES, missingSide, type ScanPage } from '@/domain/scan';
import { prefer, usePreferences } from '@/services/preferences';
import { CameraTray } from '../components/CameraTray';
import { NoCamera } from '../components/NoCamera';
import { PageAdvice } from '../components/PageAdvice';
import { ScanBar } from '../components/ScanBar';
import { ShutterRow } from '../components/ShutterRow';
import { Viewfinder } from '../components/Viewfinder';
import type { CameraAccess } from '../hooks/use-camera-access';
import { useLiveCamera } from '../hooks/use-live-camera';
import type { PhotoSources } from '../hooks/use-photo-sources';
import { TOOL_OF_MODE, useScan } from '../hooks/use-scan';
import type { GoTo } from '../steps';

interface CaptureStepProps {
  access: CameraAccess;
  /** The camera is off while something else has the user's attention. */
  isCovered: boolean;
  retaken?: ScanPage;
  sources: PhotoSources;
  goTo: GoTo;
  onCaptured(pageId: string): void;
  onClose(): void;
}

export function CaptureStep(props: CaptureStepProps): ReactNode {
  const { access, isCovered, retaken, sources, goTo, onCaptured, onClose } = props;
  const { t } = useTranslation('scanner');
  const scan = useScan();
  const { mode, pages } = scan;
  const isAutomatic = usePreferences(({ autoCapture }) => autoCapture);
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [hasTorch, setHasTorch] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  const live = useLiveCamera({ camera, isAutomatic, retakes: retaken?.id, onCaptured });

  const hasCamera = access !== 'denied' && !isBroken;
  const side = retaken?.side ?? missingSide(scan) ?? 'none';
  const latest = retaken ? undefined : pages.at(-1);
  const sheetTitle = retaken ? t('camera.retake', { page: pages.indexOf(retaken) + 1 }) : t('camera.title');

  return (
    <>
      <ScanBar
        title={side === 'none' ? sheetTitle : t(`sides.${side}`)}
        exit={retaken ? 'back' : 'close'}
        onExit={retaken ? () => goTo('review') : onClose}
      >
        {hasCamera && (
          <>
            <Chip
              label={t('camera.automatic')}
              hint={t('camera.automaticHint')}
              isChosen={isAutomatic}
              onPress={() => prefer({ autoCapture: !isAutomatic })}
            />
            <IconButton
              role="switch"
              aria-checked={hasTorch}
              icon={hasTorch ? 'zap' : 'zap-off'}
              color={hasTorch ? 'caution' : 'ink'}
              label={t('camera.torch')}
              onPress={() => setHasTorch(!hasTorch)}
            />
          </>
        )}
      </ScanBar>
      <View style={styles.inset}>
        <AccessNotice tool={TOOL_OF_MODE[mode]} />
      </View>
      <View style={layout.fill}>
        {!hasCamera && (
          <NoCamera
            cause={access === 'denied' ? access : 'broken'}
            sources={sources}
            onRetry={() => setIsBroken(false)}
          />
        )}
        {hasCamera && access === 'granted' && !isCovered && (
          <Viewfinder
            outline={live.outline}
            glimpse={live.glimpse}
            hint={t(live.status === 'searching' ? `aim.searching.${side}` : `aim.${live.status}`)}
            hasCardGuide={side !== 'none'}
            hasTorch={hasTorch}
            onCamera={setCamera}
            onFailure={() => setIsBroken(true)}
          />
        )}
        <View style={[layout.tightStack, styles.overView]}>
          {side !== 'none' && (
            <View style={layout.centered}>
              <Badge tone="brand" text={t('camera.step', { step: CARD_SIDES.indexOf(side) + 1 })} />
            </View>
          )}
          {latest && hasCamera && (
            <PageAdvice
              page={latest}
              onRetake={() => goTo('retake', latest.id)}
              onCrop={() => goTo('crop', latest.id)}
            />
          )}
        </View>
      </View>
      <View style={styles.tray}>{!retaken && <CameraTray goTo={goTo} />}</View>
      {hasCamera && (
        <ShutterRow
          sources={sources}
          isReady={camera !== null}
          isCapturing={live.isCapturing}
          onShutter={live.capture}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  overView: { position: 'absolute', top: 8, left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  tray: { minHeight: 80, justifyContent: 'center' },
});
