import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Card } from '@/components/Surfaces';
import { TILE_COLORS } from '@/constants/theme';
import { formatSize } from '@/services/formats';
import type { LibraryTotals } from '@/services/library/library';

export function ExportSummary({
  documents,
  signatureCount,
}: {
  documents: LibraryTotals;
  signatureCount: number;
}): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  return (
    <>
      <Card title={t('heading')}>
        <Label color="muted">{t('purpose')}</Label>
        <View style={layout.row}>
          <IconTile name="file-text" fill={TILE_COLORS.blue} />
          <Label type="field" style={layout.fill}>
            {t('common:documentCount', { count: documents.count })}
          </Label>
          {documents.count > 0 && (
            <Label type="hint" color="muted">
              {formatSize(documents.sizeBytes)}
            </Label>
          )}
        </View>
        <View style={layout.row}>
          <IconTile name="pen-tool" fill={TILE_COLORS.red} />
          <Label type="field">{t('signatureCount', { count: signatureCount })}</Label>
        </View>
        <Label type="caption" color="muted">
          {t('scope')}
        </Label>
      </Card>
      <Notice tone="caution" text={t('exposure')} />
    </>
  );
}
