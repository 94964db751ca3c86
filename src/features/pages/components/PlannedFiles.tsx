import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { PageImage } from '@/components/page/PageImage';
import { Card } from '@/components/Surfaces';
import { SHADOW } from '@/constants/theme';
import { fitWithin } from '@/domain/geometry';
import { countPagesIn, type PageRange } from '@/domain/page-ranges';
import type { OpenDocument } from '@/services/documents/open-documents';

interface PlannedFilesProps {
  document: OpenDocument;
  files: PageRange[][];
  nameOf(ranges: PageRange[]): string;
}

const MOST_SHOWN = 5;
const COVER = { width: 44, height: 56 };

export function PlannedFiles({ document, files, nameOf }: PlannedFilesProps): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const coverWidth = (page: number): number => fitWithin(document.pageSizes[page - 1], COVER).width;
  return (
    <Card>
      <Label type="hint" color="muted" aria-live="polite">
        {t('split.outcome', { count: files.length })}
      </Label>
      {files.slice(0, MOST_SHOWN).map((ranges, index) => (
        <View key={index} style={layout.row}>
          <View aria-hidden style={[layout.centered, COVER]}>
            <View style={SHADOW.page}>
              <PageImage document={document} page={ranges[0].first} width={coverWidth(ranges[0].first)} isThumbnail />
            </View>
          </View>
          <View style={layout.rowText}>
            <Label type="name">{nameOf(ranges)}</Label>
            <Label type="caption" color="muted">
              {t('common:pageCount', { count: countPagesIn(ranges) })}
            </Label>
          </View>
        </View>
      ))}
      {files.length > MOST_SHOWN && (
        <Label type="caption" color="muted">
          {t('split.more', { count: files.length - MOST_SHOWN })}
        </Label>
      )}
    </Card>
  );
}
