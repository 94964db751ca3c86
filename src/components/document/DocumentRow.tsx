import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { Label } from '../Label';
import { layout } from '../layout';
import { Tappable, type TappableProps } from '../Tappable';
import { DocumentMarks, useDocumentWords } from './DocumentMarks';
import { DocumentThumbnail } from './DocumentThumbnail';

export interface DocumentRowProps extends Omit<TappableProps, 'label' | 'children'> {
  document: DocumentRecord;
  /** Takes the place of the pages, size and date. */
  caption?: string;
  /** Shown under the caption. */
  detail?: ReactNode;
  /** Shown at the end of the press area. */
  mark?: ReactNode;
  /** Controls at the row's end, outside its own press area. */
  children?: ReactNode;
}

export function DocumentRow(props: DocumentRowProps): ReactNode {
  const { document, caption, detail, mark, children, style, ...tappable } = props;
  const words = useDocumentWords(document, caption);
  return (
    <View style={[styles.row, style]}>
      <Tappable
        kind="row"
        label={document.name}
        accessibilityHint={words.hint}
        {...tappable}
        style={[layout.row, styles.summary]}
      >
        <DocumentThumbnail document={document} size={44} />
        <View style={layout.rowText}>
          <View style={layout.tightRow}>
            <Label type="name" numberOfLines={1} ellipsizeMode="middle">
              {document.name}
            </Label>
            <DocumentMarks document={document} />
          </View>
          <Label type="caption" color="muted">
            {words.caption}
          </Label>
          {detail}
        </View>
        {mark && <View style={styles.mark}>{mark}</View>}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  mark: { paddingRight: 12 },
  summary: { flex: 1, minHeight: 72, paddingLeft: GUTTER, paddingVertical: 8 },
});
