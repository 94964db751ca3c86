import { StyleSheet } from 'react-native';
import { GUTTER, TAB_GUTTER } from '@/constants/theme';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stack: { gap: 12 },
  tightStack: { gap: 8 },
  /** A name over its caption, filling the rest of a row. */
  rowText: { flex: 1, gap: 2 },
  page: { padding: GUTTER, gap: 16 },
  tabPage: { padding: TAB_GUTTER, gap: 8 },
  /** Pinned under a scrolling page. */
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12, gap: 8 },
});
