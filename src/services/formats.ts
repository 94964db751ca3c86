import i18next from 'i18next';
import type { Failure } from '@/domain/errors';
import { MEGABYTE } from '@/domain/limits';

// These follow the current language. A component that calls `useTranslation` redraws when it changes.

export function formatSize(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 1000));
  if (kilobytes < 1000) return i18next.t('kilobytes', { size: kilobytes });
  return i18next.t('megabytes', { size: Math.round((bytes / MEGABYTE) * 10) / 10 });
}

export function formatDay(date: string | Date): string {
  return i18next.t('date', { date: new Date(date), day: 'numeric', month: 'short', year: 'numeric' });
}

export function formatPercent(fraction: number): string {
  return i18next.t('percent', { value: Math.round(fraction * 100) });
}

export function describeFailure({ code, details }: Failure): string {
  const reason = i18next.t(code, { ns: 'errors', replace: details });
  return details.name ? i18next.t('namedFailure', { name: details.name, reason }) : reason;
}
