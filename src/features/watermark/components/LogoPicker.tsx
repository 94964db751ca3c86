import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/palette';
import { toFailure } from '@/domain/errors';
import { describeFailure } from '@/services/formats';
import { PICKABLE_TYPES, askForFiles, pickPhotos } from '@/services/pickers';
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
      <ButtonRow>
        <Button look="raised" icon="image" label={t('logo.fromPhotos')} onPress={() => choose(pickPhotos)} />
        <Button
          look="raised"
          icon="folder"
          label={t('logo.fromFiles')}
          onPress={() => choose(() => askForFiles(PICKABLE_TYPES.image))}
        />
      </ButtonRow>
    </>
  );
}
