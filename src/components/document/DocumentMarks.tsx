import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { DocumentRecord, Stamp } from '@/domain/document';
import { formatDay, formatSize } from '@/services/formats';
import { Badge } from '../Badge';
import { Icon } from '../Icon';

const STAMP_TONES: Record<Exclude<Stamp, 'none'>, Tone> = { confidential: 'danger', draft: 'muted', private: 'brand' };

/** A screen reader takes a row as one control, so `hint` says all that the caption and the marks show. */
export function useDocumentWords(document: DocumentRecord, ownCaption?: string): { caption: string; hint: string } {
  const { t } = useTranslation(['common', 'files']);
  const { pageCount, sizeBytes, updatedAt, isEncrypted, isFavourite, stamp } = document;
  // A recovered document has no page count until it is first unlocked.
  const pages = pageCount > 0 && t('pageCount', { count: pageCount });
  const caption = ownCaption ?? [pages, formatSize(sizeBytes), formatDay(updatedAt)].filter(Boolean).join(' • ');
  const marks = [
    isEncrypted && t('protected'),
    isFavourite && t('files:favourite'),
    stamp !== 'none' && t(`stamps.${stamp}`),
  ];
  return { caption, hint: [...marks, caption].filter(Boolean).join(', ') };
}

/** The lock, the star and the stamp, for a parent that lays them out. */
export function DocumentMarks({ document }: { document: DocumentRecord }): ReactNode {
  const { t } = useTranslation(['common', 'files']);
  const { isEncrypted, isFavourite, stamp } = document;
  return (
    <>
      {isEncrypted && (
        <View role="img" aria-label={t('protected')}>
          <Icon name="lock" size={14} color="muted" />
        </View>
      )}
      {isFavourite && (
        <View role="img" aria-label={t('files:favourite')}>
          <Icon name={{ material: 'star' }} size={16} color="caution" />
        </View>
      )}
      {stamp !== 'none' && <Badge text={t(`stamps.${stamp}`)} tone={STAMP_TONES[stamp]} />}
    </>
  );
}
