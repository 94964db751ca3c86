import { PDFHexString, type PDFDict, type PDFObject } from 'pdf-lib';
import { dictAt, dictsAt, entriesAt, nameAt, setEntries, textAt, valueAt } from '../pdf/objects';
import { withRelatives } from '../pdf/relatives';
import { textOf } from '../pdf/strings';

/** Where each kind of action lists the fields that it works on. */
const FIELD_LISTS: Record<string, string | undefined> = { ResetForm: 'Fields', SubmitForm: 'Fields', Hide: 'T' };

/** The fields whose own names begin the full ones. */
function firstNamed(tops: PDFDict[]): PDFDict[] {
  const fields = withRelatives(tops, (field) => (valueAt(field, 'T') ? [] : dictsAt(field, 'Kids')));
  return fields.filter((field) => valueAt(field, 'T'));
}

/** Or the second form's Reset button would clear the first. */
function redirectActions(fields: PDFDict[], rename: (name: PDFObject) => PDFObject): void {
  const firsts = fields.flatMap((field) => dictAt(field, 'A') ?? []);
  for (const action of withRelatives(firsts, (each) => dictsAt(each, 'Next'))) {
    const list = FIELD_LISTS[nameAt(action, 'S') ?? ''];
    if (list) setEntries(action, { [list]: entriesAt(action, list).map(rename) });
  }
}

/** Fields of one name share one value. So where an earlier form took a name, this one's becomes "name_2". */
export function renameClashes(tops: PDFDict[], fields: PDFDict[], taken: Set<string>): void {
  const named = firstNamed(tops);
  const own = new Set(named.map((field) => textAt(field, 'T').split('.')[0]));
  const renamed = new Map<string, string>();
  for (const name of own) {
    let free = name;
    for (let copy = 2; taken.has(free) || (free !== name && own.has(free)); copy++) free = `${name}_${copy}`;
    taken.add(free);
    if (free !== name) renamed.set(name, free);
  }
  if (renamed.size === 0) return;
  const rename = (name: PDFObject): PDFObject => {
    const [first, ...rest] = textOf(name).split('.');
    return first && renamed.has(first) ? PDFHexString.fromText([renamed.get(first), ...rest].join('.')) : name;
  };
  for (const field of named) setEntries(field, { T: rename(valueAt(field, 'T') as PDFObject) });
  redirectActions(fields, rename);
}
