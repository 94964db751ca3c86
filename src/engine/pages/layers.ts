import { PDFArray, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';
import { dictAt, dictsAt, entriesAt, itemsAt, keyOf, nameAt, setEntries } from '../pdf/objects';
import { isPdfString } from '../pdf/strings';
import type { Excerpt } from './excerpt';

/** One source's part in a set of layer settings. */
type Setting = [excerpt: Excerpt, config: PDFDict | undefined];

const LISTS = ['BaseState', 'ON', 'OFF', 'Order', 'RBGroups', 'Locked', 'AS'].map(keyOf);

function propertiesOf({ source }: Excerpt): PDFDict | undefined {
  return dictAt(source.doc.catalog, 'OCProperties');
}

/** Nested lists of layers, less the layers that were not copied and the headings that are then left alone. */
function copyLists(excerpt: Excerpt, items: (PDFObject | undefined)[], seen = new Set<PDFArray>()): PDFObject[] {
  const kept = items.flatMap((item): PDFObject | PDFObject[] => {
    if (!(item instanceof PDFArray)) return isPdfString(item) ? item : (excerpt.placeOf(item) ?? []);
    if (seen.has(item)) return [];
    const inner = copyLists(
      excerpt,
      item.asArray().map((_, index) => item.lookup(index)),
      seen.add(item),
    );
    return inner.length > 0 ? excerpt.context.obj(inner) : [];
  });
  return kept.every(isPdfString) ? [] : kept;
}

function hiddenLayers([excerpt, config]: Setting): PDFRef[] {
  const shown = new Set(itemsAt(config, 'ON'));
  const hiddenAtFirst = nameAt(config, 'BaseState') === 'OFF' ? itemsAt(propertiesOf(excerpt), 'OCGs') : [];
  return excerpt.placesOf([...hiddenAtFirst.filter((layer) => !shown.has(layer)), ...itemsAt(config, 'OFF')]);
}

/** Such as "only when printing". */
function automaticStates([excerpt, config]: Setting): PDFDict[] {
  return dictsAt(config, 'AS').map((rule) => {
    const copy = excerpt.copyDict(rule, [keyOf('OCGs')]);
    setEntries(copy, { OCGs: excerpt.placesOf(itemsAt(rule, 'OCGs')) });
    return copy;
  });
}

/** It takes its name from `leader`. */
function joinSettings(settings: Setting[], [leader, named]: Setting): PDFDict {
  const joined = named ? leader.copyDict(named, LISTS) : leader.context.obj({});
  const all = (key: string): PDFObject[] =>
    settings.flatMap(([excerpt, config]) => copyLists(excerpt, itemsAt(config, key)));
  setEntries(joined, {
    OFF: settings.flatMap(hiddenLayers),
    AS: settings.flatMap(automaticStates),
    Order: all('Order'),
    RBGroups: all('RBGroups'),
    Locked: all('Locked'),
  });
  return joined;
}

/** Call it last: of a source that lost pages, it lists only the layers that something already copied uses. */
export function joinLayers(context: PDFContext, excerpts: Excerpt[]): PDFDict | undefined {
  for (const excerpt of excerpts) {
    if (excerpt.isWhole) entriesAt(propertiesOf(excerpt), 'OCGs').forEach((layer) => excerpt.copy(layer));
  }
  const layersOf = (excerpt: Excerpt): PDFRef[] => excerpt.placesOf(itemsAt(propertiesOf(excerpt), 'OCGs'));
  const layered = excerpts.filter((excerpt) => layersOf(excerpt).length > 0);
  if (layered.length === 0) return undefined;
  const defaults = layered.map((excerpt): Setting => [excerpt, dictAt(propertiesOf(excerpt), 'D')]);
  const alternatives = layered.flatMap((excerpt) =>
    dictsAt(propertiesOf(excerpt), 'Configs').map((config) => {
      const chosen: Setting = [excerpt, config];
      return joinSettings(
        defaults.map((setting) => (setting[0] === excerpt ? chosen : setting)),
        chosen,
      );
    }),
  );
  const joined = context.obj({ OCGs: layered.flatMap(layersOf), D: joinSettings(defaults, defaults[0]) });
  setEntries(joined, { Configs: alternatives });
  return joined;
}
