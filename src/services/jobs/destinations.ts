import type { DocumentRecord } from '@/domain/document';
import { withSuffix } from '@/domain/names';
import type { Destination, NewDocument } from '../library/commit';

/** A new document beside `original`, named "original (label)". */
export function asCopy(original: DocumentRecord, label: string): NewDocument {
  return { name: withSuffix(original.name, ` (${label})`), source: original.source, stamp: original.stamp };
}

/** Replaces `original`, unless it is digitally signed: that one stays, and the result is a copy. */
export function inPlaceOf(original: DocumentRecord, copyLabel: string): Destination {
  return original.isSigned ? asCopy(original, copyLabel) : { replaces: original };
}
