import { makePdf } from '../../support/make-pdf';
import { button, chooseFiles } from '../support/app';

const TERMS =
  'The rent is due on the first day of each month. It covers heating and water. Keys are returned at the end.';

export function makeLease() {
  return makePdf({
    pages: 3,
    change(doc, font) {
      doc.setAuthor('The landlord');
      doc.setCreator('Word processor');
      doc.setProducer('Printer');
      doc.getPage(0).drawText(TERMS, { x: 60, y: 680, size: 18, maxWidth: 475, font });
      doc.addPage();
    },
  });
}

/** Imports PDFs given as { name: bytes }, and waits for their rows. */
export async function addDocuments({ page, find }, documents) {
  const files = Object.entries(documents).map(([name, bytes]) => [`${name}.pdf`, bytes]);
  await chooseFiles(page, find('button', 'files:import'), Object.fromEntries(files));
  for (const name of Object.keys(documents)) await button(page, name).waitFor();
}

export async function openFromViewer({ press }, tool) {
  await press('viewer:actions');
  await press(`tools:${tool}.name`);
}

export async function leaveUnsaved({ press }) {
  await press('back');
  await press('discard');
}
