import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { Marks } from '../hooks/use-marks';
import { listPages } from '../page-list';

export function UnsearchedNotice({ marks }: { marks: Marks }): ReactNode {
  const { t } = useTranslation('redact');
  const pages = marks.phrases.at(0)?.pagesWithoutText ?? [];
  return pages.length > 0 && <Notice tone="caution" text={t('unsearched', { pages: listPages(pages) })} />;
}
