import type { PdfiumDocument } from '../pdfium/document';
import { documentOf, recoveryOf } from '../render/sessions';
import { guessLanguage, statedLanguage } from './language';
import { paragraphsOfPage } from './page-text';
import { BULLET, findRunOn } from './paragraphs';
import { splitSentences } from './sentences';
import { joinLines, toPlainText } from './spelling';

/** One utterance. */
export interface Sentence {
  text: string;
  startsParagraph: boolean;
}

export interface PageScript {
  sentences: Sentence[];
  /** A page can have text and no sentence, when all of it ends one from the page before. */
  hasText: boolean;
}

export interface LanguageSigns {
  stated: string | null;
  guessed: string | null;
}

interface PageInput {
  sessionId: number;
  page: number;
}

function toSentences(paragraphs: string[], language: string | null): Sentence[] {
  return paragraphs.flatMap((paragraph) =>
    splitSentences(paragraph.replace(BULLET, ''), language)
      .filter((text) => /[\p{L}\p{N}]/u.test(text))
      .map((text, index) => ({ text, startsParagraph: index === 0 })),
  );
}

function wordsOf(document: PdfiumDocument, page: number): string {
  return paragraphsOfPage(document, page)
    .map(({ text }) => text)
    .join(' ');
}

/** The language whose rules end this page's sentences. */
function grammarOf(document: PdfiumDocument, page: number): string | null {
  return guessLanguage(wordsOf(document, page)) ?? statedLanguage(document)?.slice(0, 2).toLowerCase() ?? null;
}

/** A sentence that runs over the foot of a page belongs to the page that it starts on. */
export function sentencesOfPage(document: PdfiumDocument, page: number): Sentence[] {
  const own = paragraphsOfPage(document, page);
  if (own.length === 0) return [];
  const arriving = findRunOn(paragraphsOfPage(document, page - 1), own);
  const leaving = findRunOn(own, paragraphsOfPage(document, page + 1));
  const firstSentence = (text: string, onPage: number): string => splitSentences(text, grammarOf(document, onPage))[0];
  const texts = own.map((paragraph) => {
    const { text } = paragraph;
    const rest = paragraph === arriving?.start ? text.slice(firstSentence(text, page).length) : text;
    return paragraph === leaving?.end ? joinLines(rest, firstSentence(leaving.start.text, page + 1)) : rest;
  });
  return toSentences(texts, grammarOf(document, page));
}

export async function readSentences({ sessionId, page }: PageInput): Promise<PageScript> {
  await recoveryOf(sessionId);
  const document = documentOf(sessionId);
  return { sentences: sentencesOfPage(document, page), hasText: paragraphsOfPage(document, page).length > 0 };
}

/** The language that the document states, and the one that its words from `page` on suggest. */
export async function readLanguage({ sessionId, page }: PageInput): Promise<LanguageSigns> {
  await recoveryOf(sessionId);
  const document = documentOf(sessionId);
  return {
    stated: statedLanguage(document),
    guessed: guessLanguage(`${wordsOf(document, page)} ${wordsOf(document, page + 1)}`),
  };
}

/** For recognized text, in which a blank line parts the paragraphs. */
export async function splitIntoSentences({ text }: { text: string }): Promise<Sentence[]> {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) =>
    paragraph
      .split('\n')
      .map(toPlainText)
      .reduce((joined, line) => joinLines(joined, line, text)),
  );
  return toSentences(paragraphs, guessLanguage(text));
}
