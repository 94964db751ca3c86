import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Action, ActionRow } from '@/components/Action';
import { Button, ButtonRow } from '@/components/Button';
import { layout } from '@/components/layout';
import { Measured } from '@/components/page/Measured';
import type { Quad } from '@/domain/geometry';
import { FULL_FRAME, type ScanPage } from '@/domain/scan';
import { useRuntime } from '@/services/runtime-context';
import { smallPhotoPath } from '@/services/scans/scan-folder';
import { CropEditor } from '../components/CropEditor';
import { ScanBar } from '../components/ScanBar';
import { useScan, useScanEdits } from '../hooks/use-scan';

const found = ({ foundCorners }: ScanPage): Quad => foundCorners ?? FULL_FRAME;
const whole = (): Quad => FULL_FRAME;

export function CropStep({ page, onDone }: { page: ScanPage; onDone(): void }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { files } = useRuntime();
  const { pages } = useScan();
  const { editPages } = useScanEdits();
  const [crops, setCrops] = useState<Record<string, Quad>>({ [page.id]: page.corners });
  const path = smallPhotoPath(page.id);
  const { data: uri } = useQuery({ queryKey: [path], queryFn: () => files.uriOf(path) });

  function crop(chosen: ScanPage[], cornersOf: (each: ScanPage) => Quad): void {
    setCrops({ ...crops, ...Object.fromEntries(chosen.map((each) => [each.id, cornersOf(each)])) });
  }

  function apply(): void {
    editPages(({ id }) => id in crops && { corners: crops[id], isCropGuessed: false });
    onDone();
  }

  return (
    <>
      <ScanBar title={t('crop.title')} exit="back" onExit={apply} />
      <Measured>
        {(view) =>
          uri && (
            <CropEditor
              uri={uri}
              photoSize={page.photoSize}
              view={view}
              corners={crops[page.id]}
              onChange={(corners) => crop([page], () => corners)}
            />
          )
        }
      </Measured>
      <View style={styles.actions}>
        <ActionRow style={styles.pair}>
          <Action
            icon="crop"
            label={t('crop.auto')}
            disabled={!page.foundCorners}
            onPress={() => crop([page], found)}
          />
          <Action icon="maximize" label={t('crop.reset')} onPress={() => crop([page], whole)} />
        </ActionRow>
        {pages.length > 1 && (
          <ActionRow style={styles.pair}>
            <Action icon="layers" label={t('crop.autoAll')} onPress={() => crop(pages, found)} />
            <Action icon="copy" label={t('crop.resetAll')} onPress={() => crop(pages, whole)} />
          </ActionRow>
        )}
      </View>
      <View style={layout.footer}>
        <ButtonRow>
          <Button look="raised" label={t('common:cancel')} onPress={onDone} />
          <Button label={t('common:done')} onPress={apply} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // With long labels each pair takes a line.
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 0 },
});
