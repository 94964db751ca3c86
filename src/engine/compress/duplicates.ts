import { PDFArray, PDFDict, PDFRawStream, PDFRef, type PDFContext, type PDFObject } from 'pdf-lib';
import type { StoredStream } from './reachable';

/** A stream and every reference to it or to its twins. */
export interface SharedStream {
  refs: PDFRef[];
  stream: PDFRawStream;
}

/** Deep enough for an image's palette within its colour space. Beyond it, references are compared as they are. */
const FOLLOWED_REFERENCES = 3;
const TAIL_BYTES = 16;

function haveSameBytes(one: Uint8Array, other: Uint8Array): boolean {
  if (one.length !== other.length) return false;
  for (let at = 0; at < one.length; at++) if (one[at] !== other[at]) return false;
  return true;
}

function areAlike(context: PDFContext, one: PDFObject | undefined, other: PDFObject | undefined, depth = 0): boolean {
  if (one === other) return true;
  if (one instanceof PDFRef && other instanceof PDFRef) {
    const target = context.lookup(one);
    // A dictionary of its own, such as a layer, has an identity that its entries do not show.
    const isFollowed = depth < FOLLOWED_REFERENCES && !(target instanceof PDFDict);
    return isFollowed && areAlike(context, target, context.lookup(other), depth + 1);
  }
  if (one instanceof PDFRawStream || other instanceof PDFRawStream) {
    if (!(one instanceof PDFRawStream && other instanceof PDFRawStream)) return false;
    return haveSameBytes(one.contents, other.contents) && areAlike(context, one.dict, other.dict, depth);
  }
  if (one instanceof PDFDict && other instanceof PDFDict) {
    return [...new Set([...one.keys(), ...other.keys()])].every((key) =>
      areAlike(context, one.get(key), other.get(key), depth),
    );
  }
  if (one instanceof PDFArray && other instanceof PDFArray) {
    return (
      one.size() === other.size() && one.asArray().every((item, at) => areAlike(context, item, other.get(at), depth))
    );
  }
  return String(one) === String(other);
}

/** The writer numbers objects by identity, so a stream that stands at several references is written once. */
export function replaceStream({ refs }: SharedStream, replacement: PDFRawStream): void {
  for (const ref of refs) replacement.dict.context.assign(ref, replacement);
}

/** Groups the fonts and pictures that a merged file holds once for each of its parts. */
export function groupTwins(streams: StoredStream[]): SharedStream[] {
  const groups: SharedStream[] = [];
  const firstByEnding = new Map<string, SharedStream>();
  for (const { ref, stream } of streams) {
    const ending = `${stream.contents.length} ${stream.contents.subarray(-TAIL_BYTES).join()}`;
    const first = firstByEnding.get(ending);
    if (first && areAlike(stream.dict.context, first.stream, stream)) {
      first.refs.push(ref);
      continue;
    }
    const group = { refs: [ref], stream };
    groups.push(group);
    if (!first) firstByEnding.set(ending, group);
  }
  return groups;
}
