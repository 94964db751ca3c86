import type { PDFName } from 'pdf-lib';
import { nameSpelled } from './objects';

export interface ResourceUse {
  /** A key of the resource dictionary, such as XObject. */
  kind: string;
  name: PDFName;
}

/** Each under a key of its own, so that it is listed once. */
export type ResourceUses = Map<string, ResourceUse>;

const KIND_BY_OPERATOR: Record<string, string | undefined> = {
  Do: 'XObject',
  gs: 'ExtGState',
  sh: 'Shading',
  scn: 'Pattern',
  SCN: 'Pattern',
  BDC: 'Properties',
  DP: 'Properties',
};

const NAME = String.raw`/([^\0\t\n\f\r ()<>[\]{}/%]*)`;
const GAP = String.raw`[\0\t\n\f\r ]*(?:%[^\r\n]{0,255}[\r\n][\0\t\n\f\r ]*){0,8}`;
/** An operator, or the start of a font's size. */
const FOLLOWER = String.raw`(${Object.keys(KIND_BY_OPERATOR).join('|')}|[\d.+-])?`;
const NAME_IN_USE = new RegExp(`${NAME}(?=${GAP}${FOLLOWER})`, 'g');

export function addUse(uses: ResourceUses, kind: string, spelling: string): void {
  const key = `${kind}/${spelling}`;
  if (!uses.has(key)) uses.set(key, { kind, name: nameSpelled(spelling) });
}

/**
 * The resources that drawing instructions ask for. It does not tell code from strings and inline images,
 * so nothing in those can hide a use from it.
 */
export function usesIn(content: string): ResourceUses {
  const uses: ResourceUses = new Map();
  for (const [, spelling, follower] of content.matchAll(NAME_IN_USE)) {
    // An inline image names its colour space with no operator after it.
    addUse(uses, follower ? (KIND_BY_OPERATOR[follower] ?? 'Font') : 'ColorSpace', spelling);
  }
  return uses;
}
