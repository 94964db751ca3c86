import { AppError, hasCode } from '@/domain/errors';
import { toQuarterTurn, type QuarterTurn } from '@/domain/geometry';
import { withPage, type PdfiumDocument } from '../pdfium/document';
import { withMemory, type Pdfium } from '../pdfium/runtime';
import { findArtifacts } from './artifacts';
import type { Box } from './boxes';

export interface TextStyle {
  /** The font's size on the page, in points. */
  size: number;
  weight: number;
  /** The turn that brings this text nearest to upright. */
  turn: QuarterTurn;
  isDiagonal: boolean;
  /** Marked by the file as a header, a footer or a watermark. */
  isArtifact: boolean;
}

/** Any character but a space. Positions are on the page before its own rotation. */
export interface Character extends Box {
  text: string;
  /** What parts it from the character drawn before it. */
  gapBefore: '' | ' ' | '\n';
  /** Its place in the order of drawing. */
  index: number;
  /** Where it stands on its baseline. */
  x: number;
  y: number;
  style: TextStyle;
}

export interface PageCharacters {
  /** In the order of drawing, with those outside the crop box. */
  characters: Character[];
  cropBox: Box;
  rotation: QuarterTurn;
}

interface TextPage {
  api: Pdfium;
  handle: number;
  /** Memory for what a call hands back. */
  out: number;
  artifacts: Set<number>;
}

type CharacterCalls = Pick<
  Pdfium,
  'FPDFText_GetUnicode' | 'FPDFText_GetTextObject' | 'FPDFText_GetLooseCharBox' | 'FPDFText_GetCharOrigin'
>;

const OUT_BYTES = 32;
const LINE_END_HYPHEN = 2;
const MAX_SKEW_DEGREES = 10;
const BLANK = /[\s\p{Cc}\ufffe\uffff]/u;

function readBox({ pdfium: { HEAPF32 } }: Pdfium, pointer: number): Box {
  const at = pointer / 4;
  return { left: HEAPF32[at], top: -HEAPF32[at + 1], right: HEAPF32[at + 2], bottom: -HEAPF32[at + 3] };
}

function readStyle({ api, handle, out, artifacts }: TextPage, index: number, object: number): TextStyle {
  api.FPDFText_GetMatrix(handle, index, out);
  const fontSize = api.FPDFText_GetFontSize(handle, index);
  const [a, b, c, d] = api.pdfium.HEAPF32.subarray(out / 4, out / 4 + 4).map((value) => value * fontSize);
  const degrees = (Math.atan2(b, a) * 180) / Math.PI;
  return {
    size: Math.abs(a * d - b * c) / Math.hypot(a, b) || 1,
    weight: api.FPDFText_GetFontWeight(handle, index),
    turn: toQuarterTurn(degrees),
    isDiagonal: Math.abs(degrees - Math.round(degrees / 90) * 90) > MAX_SKEW_DEGREES,
    isArtifact: artifacts.has(object),
  };
}

function readAll(textPage: TextPage): Character[] {
  const { api, handle, out } = textPage;
  // The library's wrappers cost several times what these calls do, and they are made for every character.
  const direct = api.pdfium.wasmExports as Pdfium['pdfium']['wasmExports'] & CharacterCalls;
  const characters: Character[] = [];
  const count = api.FPDFText_CountChars(handle);
  let gapBefore: Character['gapBefore'] = '';
  let current: { object: number; style: TextStyle } | undefined;
  for (let index = 0; index < count; index++) {
    const code = direct.FPDFText_GetUnicode(handle, index);
    const text = code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(code >= 0 && code <= 0x10ffff ? code : 0);
    if (BLANK.test(text)) {
      gapBefore = text === '\n' ? '\n' : gapBefore || ' ';
      continue;
    }
    const object = direct.FPDFText_GetTextObject(handle, index);
    if (current?.object !== object) current = { object, style: readStyle(textPage, index, object) };
    direct.FPDFText_GetLooseCharBox(handle, index, out);
    direct.FPDFText_GetCharOrigin(handle, index, out + 16, out + 24);
    const { left, top, right, bottom } = readBox(api, out);
    const x = api.pdfium.HEAPF64[out / 8 + 2];
    const y = -api.pdfium.HEAPF64[out / 8 + 3];
    characters.push({
      text,
      gapBefore,
      index: characters.length,
      left,
      top,
      right,
      bottom,
      x,
      y,
      style: current.style,
    });
    gapBefore = code === LINE_END_HYPHEN ? '\n' : '';
  }
  return characters;
}

export function readCharacters(document: PdfiumDocument, page: number): PageCharacters {
  const { api } = document;
  return withPage(document, page, (pageHandle) =>
    withMemory(api, OUT_BYTES, (out) => {
      const handle = api.FPDFText_LoadPage(pageHandle);
      if (!handle) throw new AppError('damagedPdf');
      try {
        const characters = readAll({ api, handle, out, artifacts: findArtifacts(api, pageHandle) });
        const rotation = toQuarterTurn(api.FPDFPage_GetRotation(pageHandle) * 90);
        api.FPDF_GetPageBoundingBox(pageHandle, out);
        return { characters, rotation, cropBox: readBox(api, out) };
      } finally {
        api.FPDFText_ClosePage(handle);
      }
    }),
  );
}

/** Null for a damaged page, which should not stop the reading or the search of the others. */
export function readCharactersIfSound(document: PdfiumDocument, page: number): PageCharacters | null {
  try {
    return readCharacters(document, page);
  } catch (error) {
    if (hasCode(error, 'damagedPdf')) return null;
    throw error;
  }
}
