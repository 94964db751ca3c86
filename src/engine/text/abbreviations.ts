import type { Language } from '@/domain/languages';

// Each list serves every document, since one quotes another's language. So none holds a word of any of them.
const ABBREVIATIONS: Record<Language, string> = {
  en: 'mr mrs ms dr prof st jr sr vs etc cf viz approx dept inc ltd corp mt messrs rev capt lt sgt gov univ assoc ave blvd eds ibid resp incl',
  tr: 'doç yrd öğr uzm op sn vb vd bkz örn mah cad sok apt şti müh alb',
  de: 'bzw usw vgl ggf evtl inkl exkl zzgl bspw sog hr fr hrsg str dipl ing geb gem abt bzgl mio mrd jh mwst',
  fr: 'mme mlle mgr ste av bd env apr éd',
  it: 'sig sigg dott avv geom arch rag ecc egr gent spett cfr',
  es: 'sra srta sres dra ud uds dña lic avda ej aprox dto cía ee',
  pt: 'exmo exma eng profa ltda sto obs',
  ru: 'гг др пр ул см напр тыс млн млрд руб коп проф акад доц тов обл кв корп просп изд',
};

/** These are also words or units, and so are abbreviations only before a number. */
const BEFORE_NUMBERS = new Set(
  `no nos nr núm num art arts fig figs eq eqs sec sect ch chap cap vol pp pag pág págs para ref refs tab tel al ed ca min max
  abb abs kap ziff anm rn md est jan feb mar apr jun jul aug sep sept oct okt nov dec dez janv févr déc
  рис табл стр ст гл тел пп ок`.split(/\s+/),
);

const KNOWN = new Set(Object.values(ABBREVIATIONS).join(' ').split(' '));
/** "J", "e.g", "U.S", "Ph.D", "z.B" or "т.е". */
const INITIALS = /^(?:\p{L}{1,2}\.-?)*\p{L}$/u;
const GERMAN_MONTH = /^(?:Jan|Feb|Mär|Apr|Mai|Jun|Jul|Aug|Sep|Okt|Nov|Dez|Jahrh)/;
const WITH_DOTTED_ORDINALS = ['de', 'tr'];

function isOrdinal(before: string, after: string, language: string | null): boolean {
  const isReference = /(?:\p{L}\.|§) ?\d+\.$/u.test(before.slice(-8));
  return GERMAN_MONTH.test(after) || (WITH_DOTTED_ORDINALS.includes(language ?? '') && !isReference);
}

/** Whether the full stop that `before` ends in belongs to its last word, and not to the sentence. */
export function endsInAbbreviation(before: string, after: string, language: string | null): boolean {
  const word = /([\p{L}\d][\p{L}\d.'’°/-]*)\.$/u.exec(before.slice(-24))?.[1];
  if (!word) return false;
  if (/^\d{1,2}$/.test(word)) return isOrdinal(before, after, language);
  const last = word.toLowerCase().replace(/.*[-.'’]/, '');
  const isShortened = KNOWN.has(last) && (word.length > 4 || word !== word.toUpperCase() || /^\p{Lu}{2}/u.test(after));
  return INITIALS.test(word) || isShortened || (BEFORE_NUMBERS.has(last) && /^[([]?(?:\d|[IVX]+\b)/.test(after));
}
