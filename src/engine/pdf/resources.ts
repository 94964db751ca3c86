import { latin1toString } from '@exodus/bytes/single-byte.js';
import { PDFStream, type PDFDict, type PDFObject } from 'pdf-lib';
import { dictAt, dictsAt, isDict, itemsAt, keyOf, nameAt, valueAt } from './objects';
import { addUse, usesIn, type ResourceUses } from './resource-uses';
import { decodeStream } from './streams';

/** What has drawing instructions and resources: a page, a form, a tiling pattern or a Type 3 font. */
export type Drawing = PDFDict | PDFStream;

interface Needs {
  own: ResourceUses;
  /** What its own resources lack. Readers look for that in whatever draws it. */
  borrowed: ResourceUses;
}

/** These apply without being named. */
const DEFAULT_COLOR_SPACES = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'];

function isStream(value: unknown): value is PDFStream {
  return value instanceof PDFStream;
}

function valuesOf(value: PDFObject | undefined): (PDFObject | undefined)[] {
  return isDict(value) ? value.keys().map((key) => valueAt(value, key)) : [value];
}

function resourcesOf(drawing: Drawing): PDFDict | undefined {
  return dictAt(isStream(drawing) ? drawing.dict : drawing, 'Resources');
}

function instructionsOf(drawing: Drawing): string {
  const parts = isStream(drawing)
    ? [drawing]
    : [...itemsAt(drawing, 'Contents'), ...valuesOf(dictAt(drawing, 'CharProcs'))];
  return parts.map((part) => (isStream(part) ? latin1toString(decodeStream(part)) : '')).join('\n');
}

function appearancesOn(drawing: Drawing): Drawing[] {
  if (isStream(drawing)) return [];
  const kinds = dictsAt(drawing, 'Annots').flatMap((annotation) => valuesOf(dictAt(annotation, 'AP')));
  return kinds.flatMap(valuesOf).filter(isStream);
}

function drawingWithin(resource: PDFObject): Drawing | undefined {
  if (isStream(resource)) {
    return nameAt(resource.dict, 'Subtype') === 'Form' || valueAt(resource.dict, 'PatternType') ? resource : undefined;
  }
  if (!isDict(resource)) return undefined;
  return valueAt(resource, 'CharProcs') ? resource : [valueAt(dictAt(resource, 'SMask'), 'G')].find(isStream);
}

/** A new dictionary with only those of `resources` that are among `uses`. */
function pickResources(resources: PDFDict, uses: ResourceUses): PDFDict {
  const picked = resources.context.obj({});
  for (const { kind, name } of uses.values()) {
    const entry = dictAt(resources, kind)?.get(name);
    if (!entry) continue;
    const group = dictAt(picked, kind) ?? resources.context.obj({});
    group.set(name, entry);
    picked.set(keyOf(kind), group);
  }
  return picked;
}

/**
 * Many files give every page one dictionary with all of the document's images. The function that this makes gives
 * the part that one drawing uses, and changes nothing. The drawings among those resources need pruning in turn.
 * A page must have had `settleInheritance`.
 */
export function createResourcePruner(): (drawing: Drawing) => PDFDict | undefined {
  const known = new Map<Drawing, Needs>();

  function findNeeds(drawing: Drawing): Needs {
    const needs: Needs = { own: new Map(), borrowed: new Map() };
    known.set(drawing, needs);
    const resources = resourcesOf(drawing);
    const uses = usesIn(instructionsOf(drawing));
    const lendTo = (inner: Drawing): void => needsOf(inner).borrowed.forEach((use, key) => uses.set(key, use));
    appearancesOn(drawing).forEach(lendTo);
    DEFAULT_COLOR_SPACES.forEach((name) => addUse(uses, 'ColorSpace', name));
    for (const [key, use] of uses) {
      const resource = valueAt(dictAt(resources, use.kind), use.name);
      (resource ? needs.own : needs.borrowed).set(key, use);
      const inner = resource && drawingWithin(resource);
      if (inner) lendTo(inner);
      else if (isStream(resource)) addUse(uses, 'ColorSpace', nameAt(resource.dict, 'ColorSpace') ?? '');
    }
    return needs;
  }

  function needsOf(drawing: Drawing): Needs {
    return known.get(drawing) ?? findNeeds(drawing);
  }

  return (drawing) => {
    const resources = resourcesOf(drawing);
    return resources && pickResources(resources, needsOf(drawing).own);
  };
}
