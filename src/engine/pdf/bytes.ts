export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** Horspool's search, which skips most of a large file's bytes. */
export function indexOfAscii(bytes: Uint8Array, text: string, from = 0): number {
  const last = text.length - 1;
  const skip = new Uint8Array(256).fill(text.length);
  for (let index = 0; index < last; index++) skip[text.charCodeAt(index)] = last - index;
  for (let end = from + last; end < bytes.length; end += skip[bytes[end]]) {
    let matched = 0;
    while (matched <= last && bytes[end - matched] === text.charCodeAt(last - matched)) matched++;
    if (matched > last) return end - last;
  }
  return -1;
}

export function includesAscii(bytes: Uint8Array, text: string): boolean {
  return indexOfAscii(bytes, text) >= 0;
}
