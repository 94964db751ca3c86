import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Action, ActionRow } from '@/components/Action';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { SortableGrid } from '@/components/sortable/SortableGrid';
import { withMove } from '@/domain/move';
import type { ScanPage } from '@/domain/scan';
import { PageThumbnail } from '../components/PageThumbnail';
import { ScanBar } from '../components/ScanBar';
import { useScan, useScanEdits } from '../hooks/use-scan';

const CELL_HEIGHT = 140;

interface OrderStepProps {
  page: ScanPage;
  onSelect(pageId: string): void;
  onDone(): void;
}

export function OrderStep({ page, onSelect, onDone }: OrderStepProps): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { pages } = useScan();
  const { edit } = useScanEdits();
  const at = pages.indexOf(page);

  function move(from: number, to: number): void {
    onSelect(pages[from].id);
    edit({ pages: withMove(pages, from, to) });
  }

  return (
    <>
      <ScanBar title={t('order.title')} exit="back" onExit={onDone} />
      <SortableGrid
        items={pages}
        keyOf={({ id }) => id}
        columns={3}
        cellHeight={CELL_HEIGHT}
        onMove={move}
        header={
          <Label type="hint" color="muted">
            {t('order.hint')}
          </Label>
        }
        renderItem={(item, index, width) => (
          <PageThumbnail
            page={item}
            number={index + 1}
            size={{ width, height: CELL_HEIGHT }}
            isCurrent={item === page}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
      <ActionRow>
        <Action icon="arrow-left" label={t('order.earlier')} disabled={at === 0} onPress={() => move(at, at - 1)} />
        <Action
          icon="arrow-right"
          label={t('order.later')}
          disabled={at === pages.length - 1}
          onPress={() => move(at, at + 1)}
        />
      </ActionRow>
      <View style={layout.footer}>
        <Button label={t('common:done')} onPress={onDone} />
      </View>
    </>
  );
}
