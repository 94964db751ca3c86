import { PDFDict, PDFDocument, PDFName, PDFNumber } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { toQuarterTurn } from '@/domain/geometry';
import { checkPageCount } from '../pdf/checks';
import { keyOf, numberAt, setEntries } from '../pdf/objects';
import { setPages } from '../pdf/page-tree';
import { copyPages, type CopiedPages } from './copy-pages';
import { Excerpt, type Output } from './excerpt';
import { joinForms } from './forms';
import { copyIdentity } from './identity';
import { joinLabels } from './labels';
import { joinLayers } from './layers';
import { joinAssociatedFiles, joinDestinations, joinNamed, toNameTree } from './name-trees';
import { joinOutlines } from './outlines';
import type { Source } from './source';
import { joinStructures } from './structure';

export interface PageChoice {
  /** From 1. */
  page: number;
  /** Degrees clockwise, on top of the turn that it has. */
  turn?: number;
}

export interface Selection {
  source: Source;
  choices: PageChoice[];
}

interface Placement {
  excerpt: Excerpt;
  page: PDFDict;
  turn: number;
}

/** The first excerpt has every chosen page, the second those that are chosen twice, and so on. */
function place({ source, choices }: Selection, output: Output): Placement[] {
  const rounds: PDFDict[][] = [];
  const timesChosen = new Map<PDFDict, number>();
  const chosen = choices.map(({ page: number, turn = 0 }) => {
    const page = source.pages[number - 1];
    if (!page || turn % 90 !== 0) throw new AppError('invalidPages');
    const round = timesChosen.get(page) ?? 0;
    timesChosen.set(page, round + 1);
    (rounds[round] ??= []).push(page);
    return { page, turn, round };
  });
  if (rounds.length === 0) throw new AppError('invalidPages');
  const excerpts: Excerpt[] = [];
  for (const pages of rounds) excerpts.push(new Excerpt(source, pages, output, excerpts[0]));
  return chosen.map(({ round, ...choice }) => ({ ...choice, excerpt: excerpts[round] }));
}

function applyTurn({ excerpt, page, turn }: Placement): void {
  if (turn === 0) return;
  // Readers ignore what is left over of a quarter turn.
  const shown = Math.trunc((numberAt(page, 'Rotate') ?? 0) / 90) * 90;
  excerpt.context.lookup(excerpt.admit(page), PDFDict).set(PDFName.Rotate, PDFNumber.of(toQuarterTurn(shown + turn)));
}

function copyNamed({ context, catalog }: PDFDocument, parts: CopiedPages[], keepsAttachments: boolean): void {
  const excerpts = parts.map(({ excerpt }) => excerpt);
  const attaching = keepsAttachments ? excerpts : [];
  // A form's fields call its scripts to format and add up their values.
  const scripted = excerpts.filter((excerpt, index) => excerpt.isWhole || parts[index].roots.length > 0);
  const names = context.obj({
    Dests: toNameTree(context, joinDestinations(excerpts)),
    EmbeddedFiles: toNameTree(context, joinNamed(attaching, 'EmbeddedFiles')),
    JavaScript: toNameTree(context, joinNamed(scripted, 'JavaScript')),
  });
  const portfolio = attaching.length === 1 ? attaching[0] : undefined;
  setEntries(catalog, {
    Names: names.keys().length > 0 ? names : undefined,
    AF: joinAssociatedFiles(attaching),
    Collection: portfolio?.copy(portfolio.source.doc.catalog.get(keyOf('Collection'))),
  });
}

/** A new document of the chosen pages, with all that belongs to them and nothing of the others. */
export async function assemble(selections: Selection[], options: { keepsAttachments: boolean }): Promise<PDFDocument> {
  const doc = await PDFDocument.create({ updateMetadata: false });
  const { context, catalog } = doc;
  const output: Output = { context, structureKeys: [] };
  const placements = selections.flatMap((selection) => place(selection, output));
  checkPageCount(placements.length);
  const excerpts = [...new Set(placements.map(({ excerpt }) => excerpt))];
  const originals = excerpts.filter(({ isRepeat }) => !isRepeat);

  const parts = excerpts.map(copyPages);
  placements.forEach(applyTurn);
  setPages(
    doc,
    placements.map(({ excerpt, page }) => excerpt.admit(page)),
  );
  setEntries(catalog, {
    AcroForm: joinForms(context, parts),
    Outlines: joinOutlines(context, originals),
    PageLabels: joinLabels(context, placements),
    Threads: parts.flatMap(({ threads }) => threads),
    StructTreeRoot: joinStructures(output, excerpts),
  });
  copyNamed(
    doc,
    parts.filter(({ excerpt }) => !excerpt.isRepeat),
    options.keepsAttachments,
  );
  copyIdentity(doc, originals);
  setEntries(catalog, { OCProperties: joinLayers(context, originals) });
  return doc;
}
