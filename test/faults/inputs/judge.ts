import assert from 'node:assert';
import { readImage } from '../../support/make-image';
import { readPdf } from '../../support/read-pdf';

function loadsEveryPage({ bytes, password }) {
  try {
    const pdf = readPdf(bytes, password);
    for (let index = 0; index < pdf.countPages(); index++) pdf.loadPage(index).destroy();
    pdf.destroy();
    return true;
  } catch {
    return false;
  }
}

function checkStructure({ bytes, password, facts }) {
  const pdf = readPdf(bytes, password);
  assert.equal(pdf.countPages(), facts.pageCount, 'The page count differs');
  for (let index = 0; index < facts.pageCount; index++) pdf.findPage(index);
  for (let number = 1; number < pdf.countObjects(); number++) pdf.newIndirect(number).resolve();
  assert(!pdf.wasRepaired(), 'The file needed repair');
  pdf.destroy();
}

/** Throws unless MuPDF opens the output with no repair, and loads its pages if it could load those of `inputPdf`. */
export function judge(output, inputPdf) {
  if (!output.facts) return void readImage(output.bytes);
  const made = { password: inputPdf?.password, ...output };
  checkStructure(made);
  assert(loadsEveryPage(made) || (inputPdf && !loadsEveryPage(inputPdf)), 'A page does not load');
}
