import { AppError } from '@/domain/errors';
import { parsePageRanges } from '@/domain/page-ranges';
import type { PageChoice } from '@/engine/pages/assemble';
import { writeMetadata, type Metadata } from '@/engine/pages/metadata';
import { joinSources, organizePdf, divideSource } from '@/engine/pages/tools';
import { inspectPdf } from '@/engine/pdf/inspect';
import type { Command } from '../command';

export const merge: Command = (sources) => joinSources({ sources });

export const extract: Command<{ pages: string }> = async ([source], { pages }) => {
  const { ranges, problem } = parsePageRanges(pages, (await inspectPdf({ source })).pageCount);
  if (problem) throw new AppError('invalidPages', { entry: problem.entry });
  const [extracted] = await divideSource({ source, files: [ranges] });
  return extracted;
};

export const organize: Command<{ order: PageChoice[] }> = ([source], { order }) => organizePdf({ source, order });

export const metadata: Command<Metadata> = ([source], fields) => writeMetadata({ source, ...fields });
