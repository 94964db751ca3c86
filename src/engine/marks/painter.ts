import { PDFDict, PDFName, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib';
import { dictAt, keyOf, valueAt } from '../pdf/objects';
import { inherited, lineageOf } from '../pdf/relatives';
import { remember } from '../remember';
import { finishedContent, type FinishedContent } from './content';
import { operatorsOf, xObjectsOf, type Drawing } from './drawing';

/** Draws over a page's content, in its PDF space. `tag` holds the operands of a BDC that goes around the drawings. */
export type Painter = (page: PDFDict, drawings: Drawing[], tag?: string) => void;

/** Pages share what they have in common, and what one page shares with another is copied before it changes. */
export function createPainter(context: PDFContext): Painter {
  const streams = new Map<string, PDFRef>();
  const operatorsByDrawings = new Map<Drawing[], string>();
  const contents = new Map<PDFObject | undefined, FinishedContent>();
  const copies = new Map<string, Map<PDFObject | undefined, PDFRef>>();

  function streamOf(operators: string): PDFRef {
    return remember(streams, operators, () => context.register(context.stream(operators)));
  }

  function changeEntry(owner: PDFDict, key: string, purpose: string, change: (dict: PDFDict) => void): void {
    const own = owner.get(keyOf(key));
    if (own instanceof PDFDict) return change(own);
    const shared = inherited(dictAt, lineageOf(owner), key);
    const copiesForPurpose = remember(copies, `${key}${purpose}`, () => new Map());
    const ref = remember(copiesForPurpose, shared, () => {
      const copy = shared?.clone() ?? context.obj({});
      const xObjects = copy.get(PDFName.XObject);
      if (xObjects instanceof PDFDict) copy.set(PDFName.XObject, xObjects.clone());
      change(copy);
      return context.register(copy);
    });
    owner.set(keyOf(key), ref);
  }

  function addResources(page: PDFDict, added: Record<string, PDFRef>): void {
    const names = Object.keys(added);
    changeEntry(page, 'Resources', names.join(), (resources) =>
      changeEntry(resources, 'XObject', names.join(), (xObjects) =>
        names.forEach((name) => xObjects.set(keyOf(name), added[name])),
      ),
    );
  }

  return (page, drawings, tag) => {
    if (drawings.length === 0) return;
    addResources(page, xObjectsOf(context, drawings));
    const { parts, closers } = remember(contents, valueAt(page, 'Contents'), () => finishedContent(page));
    const operators = remember(operatorsByDrawings, drawings, () => operatorsOf(context, drawings));
    // In streams of their own, so that pages of many sizes still share most of them.
    const after = tag ? [`\n${closers}Q ${tag} BDC\n`, operators, 'EMC\n'] : [`\n${closers}Q\n`, operators];
    page.set(PDFName.Contents, context.obj([streamOf('q\n'), ...parts, ...after.map(streamOf)]));
  };
}
