import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DocumentMarks, useDocumentWords } from '@/components/document/DocumentMarks';
import type { DocumentRowProps } from '@/components/document/DocumentRow';
import { DocumentThumbnail } from '@/components/document/DocumentThumbnail';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Tappable } from '@/components/Tappable';
import { RADIUS } from '@/constants/theme';
import { formatSize } from '@/services/formats';

/** What a DocumentRow is to the list, for the grid. */
export function DocumentTile({
  document,
  mark,
  children,
  style,
  ...tappable
}: Omit<DocumentRowProps, 'caption' | 'detail'>): ReactNode {
  const { card, line } = usePalette();
  const { hint } = useDocumentWords(document);
  return (
    <View style={[styles.cell, style]}>
      <Tappable label={document.name} accessibilityHint={hint} {...tappable} style={styles.summary}>
        <DocumentThumbnail document={document} />
        <Label type="hint" numberOfLines={2}>
          {document.name}
        </Label>
        <View style={styles.marks}>
          <Label type="caption" color="muted">
            {formatSize(document.sizeBytes)}
          </Label>
          <DocumentMarks document={document} />
        </View>
        {mark && <View style={styles.mark}>{mark}</View>}
      </Tappable>
      {children && (
        <View style={[layout.centered, styles.corner]}>
          <View style={[styles.disc, { backgroundColor: card, borderColor: line }]} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, borderRadius: RADIUS.choice },
  summary: { padding: 6, paddingBottom: 10, gap: 4 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  mark: { position: 'absolute', top: 12, right: 12 },
  corner: { position: 'absolute', top: 1, right: 1 },
  disc: { position: 'absolute', width: 30, height: 30, borderRadius: RADIUS.round, borderWidth: 1 },
});
