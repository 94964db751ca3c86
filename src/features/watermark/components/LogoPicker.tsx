import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/palette';
import { toFailure } from '@/domain/errors';
import { describeFailure } from '@/services/formats';
import { MIME_TYPES, pickFiles, pickPhotos } from '@/services/pickers';
import type { LogoChoice } from '../hooks/use-logo';

export function LogoPicker({ logo, isReading, error, choose }: LogoChoice): ReactNode {
  const { t } = useTranslation('watermark');
  const { brand } = usePalette();
  return (
    <>
      <View style={layout.tightRow}>
        <Label type="hint" color={logo ? 'ink' : 'muted'} style={layout.fill}>
          {logo?.name ?? t('logo.hint')}
        </Label>
        {isReading && <ActivityIndicator color={brand} aria-hidden />}
      </View>
      {error && <Notice tone="danger" text={describeFailure(toFailure(error))} />}
      <View style={styles.buttons}>
        <Button
          look="raised"
          icon="image"
          label={t('logo.fromPhotos')}
          onPress={() => choose(pickPhotos)}
          style={styles.button}
        />
        <Button
          look="raised"
          icon="folder"
          label={t('logo.fromFiles')}
          onPress={() => choose(() => pickFiles(MIME_TYPES.image))}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1 },
});
