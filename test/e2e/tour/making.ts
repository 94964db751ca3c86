import { makeForm } from '../../support/make-form';
import { asJpeg } from '../../support/printed-photos';
import { makeScene } from '../../support/scenes';
import { button, chooseFiles } from '../support/app';
import { drag } from '../support/marks';
import { addDocuments, leaveUnsaved, makeLease } from './documents';

async function seeSignatures({ page, find, text, press, see, seeDialog, openTab }) {
  await openTab('signatures');
  await see('signatures-empty', text('sign:list.emptyTitle'));
  await press('sign:list.draw');
  await drag(page, find('group', 'sign:pad.surface'), 80, -30);
  await see('signatures-pad', text('sign:pad.hint'));
  await press('sign:pad.save');
  await see('signatures', find('button', 'sign:list.signDocument'));
  await press('sign:list.delete', { number: 1 });
  await seeDialog('signatures-delete', 'cancel');
}

async function seeSigning(guide) {
  const { page, find, text, press, see, seeDialog } = guide;
  await press('sign:list.signDocument');
  await seeDialog('pick-source');
  await see('pick-first', text('pick.first'));
  await press('pick.one');
  await press('pick.fromFiles');
  await button(page, 'Form').click();
  await see('sign-form', text('sign:form.hint'));
  await press('sign:add.fields');
  await button(page, 'City').click();
  await seeDialog('sign-choice');
  await seeDialog('sign-fields');
  await press('sign:add.text');
  await seeDialog('sign-text', 'cancel');
  await press('sign:add.signature');
  await seeDialog('sign-choose', 'sign:list.item', { number: 1 });
  await see('sign-placed', find('checkbox', 'sign:placed.repeat'));
  await press('sign:action');
  await seeDialog('sign-save');
  await leaveUnsaved(guide);
}

async function seeTools({ page, find, see, openTab }) {
  await openTab('tools');
  await find('button', 'tools:stamp.name').waitFor();
  const closed = page.getByRole('button', { expanded: false }).and(page.locator('[aria-expanded]'));
  for (const category of (await closed.all()).reverse()) await category.click();
  await see('tools', find('button', 'tools:idCard.name'));
}

async function seeMerge(guide) {
  const { page, text, press, see, seeDialog } = guide;
  await press('tools:merge.name');
  await press('close');
  await see('merge-empty', text('pages:merge.emptyTitle'));
  await press('pick.several');
  await press('pick.fromFiles');
  for (const name of ['Lease', 'Form']) await page.getByRole('checkbox', { name }).click();
  await seeDialog('pick-several', 'pick.add', { total: 2 });
  await see('merge', text('pages:merge.hint'));
  await press('pages:merge.options', { name: 'Lease' });
  await seeDialog('merge-options');
  await leaveUnsaved(guide);
}

async function seeConverters(guide) {
  const { page, find, text, press, see, seeDialog } = guide;
  await press('tools:imagesToPdf.name');
  await see('images-empty', text('convert:images.emptyTitle'));
  const photo = asJpeg(makeScene(1, { width: 180, height: 240 }).pixels);
  await chooseFiles(page, find('button', 'convert:images.addFiles'), { '1.jpg': photo, '2.jpg': photo });
  await see('images', text('convert:images.reorderHint'));
  await leaveUnsaved(guide);
  await press('tools:textToPdf.name');
  await see('text', text('convert:text.openFile'));
  await find('textbox', 'convert:text.label').fill('Bank 銀行');
  await press('convert:createPdf');
  await seeDialog('text-missing-letters', 'cancel');
}

export async function tourMaking(guide) {
  await guide.start();
  await addDocuments(guide, { Lease: await makeLease(), Form: await makeForm() });
  for (const part of [seeSignatures, seeSigning, seeTools, seeMerge, seeConverters]) await part(guide);
}
