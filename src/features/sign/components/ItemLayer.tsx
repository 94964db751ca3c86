import type { ReactNode } from 'react';
import type { Size } from '@/domain/geometry';
import { rectOnPage } from '@/domain/placement';
import type { PlacedItem, Placements } from '../hooks/use-placements';
import { ItemView } from './ItemView';

interface ItemLayerProps {
  placements: Placements;
  page: number;
  pageSizes: Size[];
  scale: number;
  onEdit(item: PlacedItem): void;
}

export function ItemLayer({ placements, page, pageSizes, scale, onEdit }: ItemLayerProps): ReactNode {
  const { items, selected, select, change, remove } = placements;
  return items.map((item) => {
    const rect = rectOnPage(item, page, pageSizes);
    if (!rect) return null;
    return (
      <ItemView
        key={item.id}
        content={item.content}
        rect={rect}
        pageSize={pageSizes[page - 1]}
        scale={scale}
        isSelected={item === selected}
        onSelect={() => select(item.id)}
        onReshape={(reshape) => change(item.id, reshape)}
        onEdit={() => onEdit(item)}
        onRemove={() => remove(item.id)}
      />
    );
  });
}
