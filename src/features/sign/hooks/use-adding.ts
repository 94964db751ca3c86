import { Image } from 'react-native';
import { showFailure } from '@/components/overlay/Toast';
import { failingAs } from '@/domain/errors';
import type { Point, Rect, Size } from '@/domain/geometry';
import type { Outline } from '@/domain/lettering';
import { feel } from '@/services/haptics';
import { useRuntime } from '@/services/runtime-context';
import type { ShownSignature } from '@/services/signatures/queries';
import { firstSignatureRect, firstTextRect, rectInField, rewordedRect } from '../first-rects';
import type { PlacedItem, Placements } from './use-placements';

interface Adding {
  /** At a point, or filling a signature field. */
  addSignature(signature: ShownSignature, where: Point | Rect): void;
  addText(text: string, centre: Point): void;
  /** Without an outline the text is empty, and the item goes. */
  reword(item: PlacedItem, text: string, outline?: Outline): void;
}

function sizeOf(uri: string): Promise<Size> {
  const measuring = new Promise<Size>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
  return failingAs('damagedImage', () => measuring);
}

export function useAdding({ add, change, remove }: Placements, page: number, pageSize: Size): Adding {
  const { engine } = useRuntime();

  function place(content: PlacedItem['content'], rect: Rect): void {
    add({ page, content, ...rect });
    feel('light');
  }

  return {
    addSignature(signature, where) {
      const rectFor = (image: Size): Rect =>
        'width' in where ? rectInField(image, where, pageSize) : firstSignatureRect(image, where, pageSize);
      sizeOf(signature.uri).then((image) => place(signature, rectFor(image)), showFailure);
    },
    addText(text, centre) {
      engine
        .run('outlineText', { text, look: 'plain' })
        .then((outline) => place({ text, outline }, firstTextRect(outline, centre, pageSize)), showFailure);
    },
    reword({ id, content }, text, outline) {
      if (!outline || !('outline' in content)) return remove(id);
      change(id, (rect) => ({ content: { text, outline }, ...rewordedRect(rect, content.outline, outline, pageSize) }));
    },
  };
}
