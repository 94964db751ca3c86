import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/Label';
import { FIXED } from '@/constants/theme';
import { findRanges } from '@/domain/phrase';

/** The words around what a search found. */
export function Snippet({ text, page, query }: { text: string; page?: number; query: string }): ReactNode {
  const { t } = useTranslation();
  const [{ start, end } = { start: 0, end: 0 }] = findRanges(text, query);
  return (
    <Label type="caption" color="muted" numberOfLines={2}>
      {page !== undefined && (
        <Label type="caption" color="brand">
          {`${t('page', { page })}  `}
        </Label>
      )}
      {text.slice(0, start)}
      <Label type="caption" style={{ backgroundColor: FIXED.highlight, color: FIXED.onPaper }}>
        {text.slice(start, end)}
      </Label>
      {text.slice(end)}
    </Label>
  );
}
