import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { Size } from '@/domain/geometry';
import type { Outline } from '@/domain/lettering';
import { rectOnPage, type Placement } from '@/domain/placement';
import type { ShownSignature } from '@/services/signatures/queries';

interface TextContent {
  text: string;
  outline: Outline;
}

export interface PlacedItem extends Placement {
  id: string;
  content: ShownSignature | TextContent;
}

export interface Placements {
  items: PlacedItem[];
  selected: PlacedItem | undefined;
  select(id: string | undefined): void;
  /** Selects it too. */
  add(item: Omit<PlacedItem, 'id'>): void;
  change(id: string, changesTo: (item: PlacedItem) => Partial<PlacedItem>): void;
  remove(id: string): void;
}

/** `page` is the one on screen. */
export function usePlacements(page: number, pageSizes: Size[]): Placements {
  const [items, setItems] = useState<PlacedItem[]>([]);
  const [selectedId, select] = useState<string>();

  /** A repeated item comes to belong to the page where it was last changed, and the other pages follow that. */
  function changed(item: PlacedItem, changesTo: (item: PlacedItem) => Partial<PlacedItem>): PlacedItem {
    const here = { ...item, ...rectOnPage(item, page, pageSizes), page };
    return { ...here, ...changesTo(here) };
  }

  return {
    items,
    selected: items.find((item) => item.id === selectedId && (item.repeats || item.page === page)),
    select,
    add(item) {
      const id = uuid();
      setItems((all) => [...all, { ...item, id }]);
      select(id);
    },
    change: (id, changesTo) => setItems((all) => all.map((item) => (item.id === id ? changed(item, changesTo) : item))),
    remove: (id) => setItems((all) => all.filter((item) => item.id !== id)),
  };
}
