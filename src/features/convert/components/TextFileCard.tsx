import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/palette';
import { Card } from '@/components/Surfaces';
import { RADIUS } from '@/constants/theme';
import { describeFailure } from '@/services/formats';
import type { TextFile } from '../hooks/use-text-file';

const PREVIEW_LINES = 8;

export function TextFileCard({ file, preview, choose }: TextFile): ReactNode {
  const { t } = useTranslation(['convert', 'common']);
  const { brand, brandWash, well } = usePalette();
  return (
    <Card>
      <View style={layout.row}>
        <IconTile name="file-text" size={40} color="brand" fill={brandWash} />
        <Label type="name" numberOfLines={2} style={layout.fill}>
          {file?.name}
        </Label>
        <IconButton icon="x" color="muted" label={t('text.closeFile')} onPress={() => choose(undefined)} />
      </View>
      {preview?.phase === 'failed' ? (
        <Notice tone="danger" text={describeFailure(preview.failure)} />
      ) : (
        <View style={[styles.preview, { backgroundColor: well }]}>
          {preview?.phase === 'done' ? (
            <Label numberOfLines={PREVIEW_LINES}>{preview.result}</Label>
          ) : (
            <ActivityIndicator color={brand} accessible accessibilityLabel={t('common:job.reading')} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { padding: 12, borderRadius: RADIUS.field } });
