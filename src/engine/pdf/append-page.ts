import type { PDFDict, PDFDocument, PDFRef, PDFStream } from 'pdf-lib';
import type { Size } from '@/domain/geometry';

/** pdf-lib's own `addPage` walks all of the pages before, which is slow at thousands. */
export function appendPage(doc: PDFDocument, size: Size, resources: PDFDict | PDFRef, contents: PDFStream): void {
  const { context, catalog } = doc;
  const page = context.obj({
    Type: 'Page',
    Parent: catalog.get(context.obj('Pages')),
    MediaBox: [0, 0, size.width, size.height],
    Resources: resources,
    Contents: context.register(contents),
  });
  catalog.Pages().pushLeafNode(context.register(page));
}
