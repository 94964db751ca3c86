import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Segments } from '@/components/Choices';
import { BackHeader } from '@/components/Headers';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { LeaveGuard } from '@/components/overlay/LeaveGuard';
import { showFailure } from '@/components/overlay/Toast';
import { PaletteContext } from '@/components/palette';
import { Screen } from '@/components/Screen';
import { Swatches } from '@/components/Swatches';
import { FIXED, PALETTES, RADIUS } from '@/constants/theme';
import { INKS } from '@/domain/signature';
import type { SignaturePadControl } from '@/services/contracts/signature-pad';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { useSignatureChange } from '@/services/signatures/queries';
import { addDrawnSignature } from '@/services/signatures/store';

const THICKNESSES = { thin: 2, medium: 3.5, thick: 5.5 };
const THICKNESS_NAMES = Object.keys(THICKNESSES) as (keyof typeof THICKNESSES)[];
const INK_NAMES = Object.keys(INKS) as (keyof typeof INKS)[];

export function SignaturePadScreen(): ReactNode {
  const { t } = useTranslation(['sign', 'common']);
  const { SignaturePad } = useRuntime();
  const routes = useRoutes();
  const pad = useRef<SignaturePadControl>(null);
  const [color, setColor] = useState<string>(INKS.black);
  const [thickness, setThickness] = useState(THICKNESSES.medium);
  const [strokeColors, setStrokeColors] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const { mutate, isSuccess } = useSignatureChange(addDrawnSignature);
  const isBlank = strokeColors.length === 0;

  // Only once the guard has been told that nothing is unsaved.
  useEffect(() => (isSuccess ? routes.goBack() : undefined), [isSuccess, routes]);

  function undo(): void {
    pad.current?.undo();
    setStrokeColors(strokeColors.slice(0, -1));
  }

  function startOver(): void {
    setStrokeColors([]);
    setIsSaving(false);
  }

  function clear(): void {
    pad.current?.clear();
    startOver();
  }

  function save(): void {
    setIsSaving(true);
    pad.current?.requestPng();
  }

  function store(dataUri: string): void {
    const onError = (error: Error): void => {
      showFailure(error);
      setIsSaving(false);
    };
    mutate({ pngBase64: dataUri.split(',')[1], strokeColor: strokeColors[0] }, { onError });
  }

  return (
    <Screen>
      <BackHeader title={t('pad.title')} />
      <View style={[layout.fill, layout.page]}>
        <View style={[layout.row, styles.wraps]}>
          <Swatches
            label={t('pad.ink')}
            choices={INK_NAMES.map((name) => ({ value: INKS[name], label: t(`pad.inks.${name}`) }))}
            value={color}
            onChange={setColor}
          />
          <View style={styles.grows}>
            <Segments
              label={t('pad.thickness')}
              choices={THICKNESS_NAMES.map((name) => ({
                value: THICKNESSES[name],
                label: t(`pad.thicknesses.${name}`),
              }))}
              value={thickness}
              onChange={setThickness}
            />
          </View>
        </View>
        <View role="group" aria-label={t('pad.surface')} style={styles.paper}>
          <View style={styles.line}>
            <PaletteContext value={PALETTES.light}>
              <Label type="caption" color="muted" centered>
                {t('pad.hint')}
              </Label>
            </PaletteContext>
          </View>
          <SignaturePad
            controlRef={pad}
            color={color}
            thickness={thickness}
            onStroke={() => setStrokeColors((earlier) => [...earlier, color])}
            onBlank={startOver}
            onPng={store}
          />
        </View>
        <ButtonRow>
          <Button look="raised" icon="corner-up-left" label={t('common:undo')} disabled={isBlank} onPress={undo} />
          <Button look="raised" icon="x" label={t('pad.clear')} disabled={isBlank} onPress={clear} />
        </ButtonRow>
      </View>
      <View style={layout.footer}>
        <Button label={t('pad.save')} disabled={isBlank} isBusy={isSaving} onPress={save} />
      </View>
      <LeaveGuard hasChanges={!isBlank && !isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wraps: { flexWrap: 'wrap' },
  grows: { flexGrow: 1 },
  paper: {
    flex: 1,
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: PALETTES.light.outline,
    backgroundColor: FIXED.paper,
  },
  line: {
    position: 'absolute',
    left: 24,
    right: 24,
    top: '66%',
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: PALETTES.light.frame,
  },
});
