import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { Tick } from '@/components/Tick';
import { GUTTER } from '@/constants/theme';
import { controlOf, valueText, type FieldSpot } from '../field-controls';

interface FieldListSheetProps {
  page: number;
  spots: FieldSpot[];
  onPress(spot: FieldSpot): void;
  onClose(): void;
}

export function FieldListSheet({ page, spots, onPress, onClose }: FieldListSheetProps): ReactNode {
  const { t } = useTranslation('sign');

  function renderRow({ item }: { item: FieldSpot }): ReactElement {
    const control = controlOf(item, t);
    const isChosen = control['aria-checked'];
    return (
      <SheetRow {...control} hint={valueText(item.field)} onPress={() => onPress(item)}>
        {isChosen === undefined ? <Icon name="chevron-right" color="muted" /> : <Tick isChosen={isChosen} />}
      </SheetRow>
    );
  }

  return (
    <Sheet title={t('form.onPage', { page })} onClose={onClose} holdsList>
      <FlashList
        data={spots}
        renderItem={renderRow}
        ListEmptyComponent={<Label color="muted">{t('form.noneOnPage')}</Label>}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
      />
    </Sheet>
  );
}
