import { withPdfium } from '@/engine/pdfium/document';
import { sentencesOfPage } from '@/engine/text/script';
import type { Command } from '../command';

export const sentences: Command = ([source]) =>
  withPdfium(source, (document) => {
    const pages = Array.from({ length: document.pageCount }, (_, index) => sentencesOfPage(document, index + 1));
    return { sentences: pages.flat().map(({ text }) => text) };
  });
