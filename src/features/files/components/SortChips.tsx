import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '@/components/Choices';
import type { DocumentOrder } from '@/domain/document';
import { prefer, usePreferences } from '@/services/preferences';

interface SortChipsProps {
  /** Left out during a search, which looks through every document. */
  favourites?: { isChosen: boolean; onPress(): void };
}

const ORDERS: DocumentOrder[] = ['date', 'name', 'size'];

export function SortChips({ favourites }: SortChipsProps): ReactNode {
  const { t } = useTranslation('files');
  const order = usePreferences(({ fileOrder }) => fileOrder);
  return (
    <Chips
      label={t('order.label')}
      choices={ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
      value={order}
      onChange={(fileOrder) => prefer({ fileOrder })}
    >
      {favourites && <Chip icon="star" label={t('favourites')} {...favourites} />}
    </Chips>
  );
}
