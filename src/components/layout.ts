import { StyleSheet } from 'react-native';
import { GUTTER } from '@/constants/theme';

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
});
