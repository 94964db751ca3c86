/** What a page's content leaves unfinished, which would move, clip or hide anything drawn after it. */
export interface Balance {
  /** The operators that finish it. */
  closers: string;
  /** The offsets of each Q that has no q. */
  strayRestores: number[];
}

const code = (character: string): number => character.charCodeAt(0);
const [OPEN, CLOSE, ESCAPE, COMMENT, E, I] = Array.from('()\\%EI', code);

function byteSet(characters: string): Uint8Array {
  const set = new Uint8Array(256);
  for (const character of characters) set[code(character)] = 1;
  return set;
}

const SPACES = '\0\t\n\f\r ';
const IS_SPACE = byteSet(SPACES);
const ENDS_LINE = byteSet('\n\r');
const PRECEDES_OPERATOR = byteSet(`${SPACES})]>`);
const ENDS_OPERATOR = byteSet(`${SPACES}([</%`);
const MAY_MATTER = byteSet('(%qQBEI');

function isText(bytes: Uint8Array): boolean {
  return bytes.every((byte) => byte < 127 && (byte >= 32 || (byte > 0 && IS_SPACE[byte])));
}

/** An inline image has no length. It ends at an EI that text follows. */
function endOfInlineImage(content: Uint8Array, start: number): number {
  for (let at = content.indexOf(E, start); at >= 0; at = content.indexOf(E, at + 1)) {
    const after = at + 2;
    if (content[at + 1] === I && IS_SPACE[content[after]] && isText(content.subarray(after, after + 10))) return after;
  }
  return content.length;
}

function skipTo(stops: Uint8Array, content: Uint8Array, start: number): number {
  let at = start;
  while (at < content.length && !stops[content[at]]) at++;
  return at;
}

function operatorAt(content: Uint8Array, start: number, end: number): string {
  let operator = '';
  if (end - start > 3 || (start > 0 && !PRECEDES_OPERATOR[content[start - 1]])) return operator;
  for (let at = start; at < end; at++) operator += String.fromCharCode(content[at]);
  return operator;
}

export function balanceOf(content: Uint8Array): Balance {
  const strayRestores: number[] = [];
  let [brackets, texts, spans, states] = [0, 0, 0, 0];
  for (let at = 0; at < content.length; at++) {
    const byte = content[at];
    if (brackets > 0) {
      if (byte === ESCAPE) at++;
      else if (byte === OPEN) brackets++;
      else if (byte === CLOSE) brackets--;
    } else if (!MAY_MATTER[byte]) continue;
    else if (byte === OPEN) brackets = 1;
    else if (byte === COMMENT) at = skipTo(ENDS_LINE, content, at);
    else {
      const end = skipTo(ENDS_OPERATOR, content, at);
      const operator = operatorAt(content, at, end);
      if (operator === 'q') states++;
      else if (operator === 'Q' && states > 0) states--;
      else if (operator === 'Q') strayRestores.push(at);
      else if (operator === 'BT') texts = 1;
      else if (operator === 'ET') texts = 0;
      else if (operator === 'BDC' || operator === 'BMC') spans++;
      else if (operator === 'EMC' && spans > 0) spans--;
      at = (operator === 'ID' ? endOfInlineImage(content, end) : end) - 1;
    }
  }
  const closers = ')'.repeat(brackets) + 'ET\n'.repeat(texts) + 'EMC\n'.repeat(spans) + 'Q\n'.repeat(states);
  return { closers, strayRestores };
}
