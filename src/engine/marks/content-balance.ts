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

/** The offset of the bracket that ends the string, and how many stay open if the content ends first. */
function endOfString(content: Uint8Array, start: number): { end: number; unclosed: number } {
  let unclosed = 0;
  for (let at = start; at < content.length; at++) {
    if (content[at] === ESCAPE) at++;
    else if (content[at] === OPEN) unclosed++;
    else if (content[at] === CLOSE && --unclosed === 0) return { end: at, unclosed };
  }
  return { end: content.length, unclosed };
}

/** Those that matter here have at most three letters. */
function operatorAt(content: Uint8Array, start: number): string {
  const limit = Math.min(content.length, start + 4);
  let operator = '';
  for (let at = start; at < limit && !ENDS_OPERATOR[content[at]]; at++) operator += String.fromCharCode(content[at]);
  return operator;
}

export function balanceOf(content: Uint8Array): Balance {
  const strayRestores: number[] = [];
  let [brackets, texts, spans, states] = [0, 0, 0, 0];
  for (let at = skipTo(MAY_MATTER, content, 0); at < content.length; at = skipTo(MAY_MATTER, content, at + 1)) {
    if (content[at] === OPEN) ({ end: at, unclosed: brackets } = endOfString(content, at));
    else if (content[at] === COMMENT) at = skipTo(ENDS_LINE, content, at);
    else if (at === 0 || PRECEDES_OPERATOR[content[at - 1]]) {
      const operator = operatorAt(content, at);
      if (operator === 'q') states++;
      else if (operator === 'Q' && states > 0) states--;
      else if (operator === 'Q') strayRestores.push(at);
      else if (operator === 'BT') texts = 1;
      else if (operator === 'ET') texts = 0;
      else if (operator === 'BDC' || operator === 'BMC') spans++;
      else if (operator === 'EMC' && spans > 0) spans--;
      else if (operator === 'ID') at = endOfInlineImage(content, at + operator.length);
    }
  }
  const closers = ')'.repeat(brackets) + 'ET\n'.repeat(texts) + 'EMC\n'.repeat(spans) + 'Q\n'.repeat(states);
  return { closers, strayRestores };
}
