/** File systems count a name's length in bytes of UTF-8, and a letter can take four. */
const MAX_BYTES = 255;

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** `name` and `ending` as a file's name. If that is too long for a file system, `name` is shortened. */
export function fileNameOf(name: string, ending: string): string {
  const letters = Array.from(name);
  while (byteLength(letters.join('') + ending) > MAX_BYTES) letters.pop();
  return letters.join('') + ending;
}
