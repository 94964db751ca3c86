import { mkdirSync, writeFileSync } from 'node:fs';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import { finishPdf } from '@/engine/pdf/save';
import { SAMPLE_PASSWORD, type SampleDocument } from './catalogue';

interface Outline {
  name: string;
  pageCount: number;
  paragraphs: string[];
  fields?: string[];
  password?: string;
}

const ALL_PERMISSIONS = -4;

const OUTLINES: Outline[] = [
  {
    name: 'Sample lease',
    pageCount: 12,
    paragraphs: [
      'The landlord lets the flat to the tenant for twelve months. The rent is due on the first day of each month, and covers heating and water.',
      'Either party may end this agreement with three months’ notice in writing. The deposit is returned within 30 days of the keys.',
      'The tenant keeps the flat in good order and reports damage without delay. Repairs to the building are the landlord’s task.',
    ],
  },
  {
    name: 'Sample application form',
    pageCount: 1,
    paragraphs: ['Fill in every field, then sign at the foot of the page.'],
    fields: ['Full name', 'Address', 'Date of birth'],
  },
  {
    name: 'Sample bank statement',
    pageCount: 3,
    paragraphs: [
      'Account number 0000 1111 2222 3333',
      'Opening balance 1,250.00',
      'Rent 900.00',
      'Closing balance 350.00',
    ],
  },
  {
    name: 'Sample locked letter',
    pageCount: 2,
    paragraphs: ['Only the password opens this letter.'],
    password: SAMPLE_PASSWORD,
  },
];

async function build({ name, pageCount, paragraphs, fields = [], password }: Outline): Promise<SampleDocument> {
  const doc = await PDFDocument.create();
  const font = await doc.embedFont(StandardFonts.Helvetica);
  doc.setTitle(name);
  for (let number = 1; number <= pageCount; number++) {
    const page = doc.addPage();
    page.drawText(`${name}, part ${number}`, { x: 60, y: 740, size: 24, font });
    page.drawText(paragraphs.join('\n \n'), { x: 60, y: 690, size: 14, lineHeight: 21, maxWidth: 475, font });
    page.drawText(String(number), { x: 295, y: 40, size: 10, font });
  }
  fields.forEach((label, index) => {
    const y = 600 - 70 * index;
    doc.getPage(0).drawText(label, { x: 60, y: y + 34, size: 12, font });
    doc.getForm().createTextField(label).addToPage(doc.getPage(0), { x: 60, y, width: 475, height: 26 });
  });
  const { bytes } = await finishPdf({
    doc,
    protection: password ? { password, permissionFlags: ALL_PERMISSIONS } : null,
  });
  return { name, base64: Buffer.from(bytes).toString('base64') };
}

void Promise.all(OUTLINES.map(build)).then((samples) => {
  mkdirSync('dev/generated', { recursive: true });
  writeFileSync('dev/generated/samples.json', JSON.stringify(samples));
});
