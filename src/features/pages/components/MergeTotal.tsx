import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { GUTTER } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { LIMITS } from '@/domain/limits';
import { findMergeProblem, totalOf } from '@/domain/merge';
import { formatSize } from '@/services/formats';

/** The running total, and the limit that it breaks. */
export function MergeTotal({ documents }: { documents: DocumentRecord[] }): ReactNode {
  const { t } = useTranslation('pages');
  const problem = findMergeProblem(documents);
  const limits = {
    documentLimit: LIMITS.mergeDocuments,
    pageLimit: LIMITS.mergePages,
    sizeLimit: formatSize(LIMITS.pdfBytes),
  };
  return (
    <View style={[layout.tightStack, styles.total]}>
      {problem && (
        <Notice tone={problem === 'tooFew' ? 'brand' : 'danger'} text={t(`merge.problems.${problem}`, limits)} />
      )}
      <Label type="hint" color="muted" aria-live="polite" centered>
        {t('merge.total', { ...limits, documents: documents.length, pages: totalOf(documents, 'pageCount') })}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ total: { paddingHorizontal: GUTTER, paddingTop: 8 } });
