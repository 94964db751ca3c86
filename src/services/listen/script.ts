import { POINTS_PER_INCH } from '@/domain/geometry';
import { jpegUri } from '@/domain/jpeg-uri';
import type { PageScript } from '@/engine/text/script';
import type { OpenDocument } from '../documents/open-documents';
import type { Runtime } from '../runtime';
import { withinTime } from '../within-time';
import { estimateSeconds } from './say';

/** Pages count from 1, and a page's sentences from 0. */
export interface Place {
  page: number;
  sentence: number;
}

/** A document's sentences, extracted a page at a time. */
export interface Script {
  pageCount: number;
  page(page: number): Promise<PageScript>;
}

const PAGES_KEPT = 12;
/** Along a page's longer side. */
const RECOGNITION_PIXELS = 2000;
const RECOGNITION_MILLISECONDS = 30_000;

export function openScript({ engine, textRecognizer }: Runtime, { sessionId, pageSizes }: OpenDocument): Script {
  const pages = new Map<number, Promise<PageScript>>();

  async function pictureOf(page: number): Promise<string> {
    const { width, height } = pageSizes[page - 1];
    const dpi = (RECOGNITION_PIXELS / Math.max(width, height)) * POINTS_PER_INCH;
    const { bytes } = await engine.run('pageToImage', { sessionId, page, format: 'jpg', dpi });
    return jpegUri(await engine.downloadBase64(bytes).finally(() => engine.release(bytes)));
  }

  async function load(page: number): Promise<PageScript> {
    const script = await engine.run('readSentences', { sessionId, page });
    if (script.hasText || !textRecognizer) return script;
    const text = await withinTime(RECOGNITION_MILLISECONDS, textRecognizer.recognize(await pictureOf(page)));
    const sentences = await engine.run('splitIntoSentences', { text });
    return { sentences, hasText: sentences.length > 0 };
  }

  return {
    pageCount: pageSizes.length,
    page(page) {
      const loading = pages.get(page) ?? load(page);
      pages.set(page, loading);
      loading.catch(() => pages.delete(page));
      if (pages.size > PAGES_KEPT) pages.delete([...pages.keys()][0]);
      return loading;
    },
  };
}

/** The sentence that is being spoken `seconds` after `from` starts, or before it if negative. */
export async function placeAfter(
  script: Script,
  from: Place,
  seconds: number,
  rate: number,
  signal: AbortSignal,
): Promise<Place> {
  const step = seconds < 0 ? -1 : 1;
  let remaining = Math.abs(seconds);
  let reached = from;
  for (let page = from.page; page >= 1 && page <= script.pageCount && !signal.aborted; page += step) {
    const entries = [...(await script.page(page)).sentences.entries()];
    const onTheWay = entries.filter(([index]) => page !== from.page || index < from.sentence === step < 0);
    for (const [sentence, { text }] of step < 0 ? onTheWay.reverse() : onTheWay) {
      reached = { page, sentence };
      remaining -= estimateSeconds(text, rate);
      // Nothing can start in mid-sentence, so a skip within a long one goes on to the next.
      if (remaining < 0 && (page !== from.page || sentence !== from.sentence)) return reached;
    }
  }
  return reached;
}
