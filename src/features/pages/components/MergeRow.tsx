import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { DocumentThumbnail } from '@/components/document/DocumentThumbnail';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { Card } from '@/components/Surfaces';
import { formatSize } from '@/services/formats';
import type { MergeList } from '../hooks/use-merge-list';

interface MergeRowProps {
  list: MergeList;
  index: number;
}

export function mergeRowHeight(fontScale: number): number {
  return 32 + 36 * Math.min(fontScale, 2);
}

function RowMenu({ list, index, onClose }: MergeRowProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation('pages');
  const closing = (change: () => void) => (): void => {
    onClose();
    change();
  };
  return (
    <Sheet title={list.entries[index].document.name} onClose={onClose}>
      <SheetRow
        icon="arrow-up"
        label={t('merge.moveUp')}
        disabled={index === 0}
        onPress={closing(() => list.move(index, index - 1))}
      />
      <SheetRow
        icon="arrow-down"
        label={t('merge.moveDown')}
        disabled={index === list.entries.length - 1}
        onPress={closing(() => list.move(index, index + 1))}
      />
      <SheetRow icon="x-circle" color="danger" label={t('merge.remove')} onPress={closing(() => list.remove(index))} />
    </Sheet>
  );
}

export function MergeRow({ list, index }: MergeRowProps): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const [showsMenu, setShowsMenu] = useState(false);
  const { document } = list.entries[index];
  const detail = document.needsPassword ? t('merge.needsPassword') : formatSize(document.sizeBytes);
  return (
    <Card style={[layout.row, styles.row]}>
      <Icon name={{ material: 'drag-vertical' }} color="muted" />
      <Label type="hint" color="brand" style={styles.number}>
        {index + 1}
      </Label>
      <View style={styles.picture}>
        <DocumentThumbnail document={document} size={44} />
      </View>
      <View style={layout.rowText}>
        <Label type="name" numberOfLines={1} ellipsizeMode="middle">
          {document.name}
        </Label>
        <Label type="caption" color="muted" numberOfLines={1}>
          {`${t('common:pageCount', { count: document.pageCount })} • ${detail}`}
        </Label>
      </View>
      <IconButton
        icon="more-vertical"
        color="muted"
        label={t('merge.options', { name: document.name })}
        onPress={() => setShowsMenu(true)}
      />
      {showsMenu && <RowMenu list={list} index={index} onClose={() => setShowsMenu(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, gap: 0, padding: 2 },
  number: { flexShrink: 0 },
  picture: { marginHorizontal: 10, pointerEvents: 'none' },
});
