import { PDFContext } from 'pdf-lib';
import { expect, test } from 'vitest';
import { decodeStream } from '@/engine/pdf/streams';

test('streams of any size decode whole, and each keeps its own bytes', () => {
  const context = PDFContext.create();
  const contents = [0, 9, 2 ** 20 - 1, 2 ** 20, 3e6].map((size) => Buffer.alloc(size, `${size} 0 m `));
  const decoded = contents.map((content) => decodeStream(context.flateStream(content)));
  expect(contents.map((content, index) => content.equals(decoded[index]))).not.toContain(false);
});
