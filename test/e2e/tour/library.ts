import { encryptPdf } from '../../support/make-pdf';
import { button, chooseFiles } from '../support/app';
import { PASSWORD } from '../support/protect';
import { makeLease, openFromViewer } from './documents';

async function seeImport({ page, find, see, seeDialog }) {
  await see('files-empty', find('heading', 'files:empty.title'));
  const lease = await makeLease();
  const files = { 'Lease.pdf': lease, 'Locked.pdf': encryptPdf(lease, { password: PASSWORD }), 'Torn.pdf': 'torn' };
  await chooseFiles(page, find('button', 'files:import'), files);
  await find('textbox', 'password.label').fill(PASSWORD);
  await seeDialog('files-password', 'password.unlock');
  await see('files-refused', find('button', 'files:dismiss'));
  await find('button', 'files:dismiss').click();
}

async function seeList({ page, find, text, press, see, seeDialog }) {
  await see('files-list', button(page, 'Locked'));
  await press('files:add');
  await seeDialog('files-add');
  await press('files:layout.grid');
  await see('files-grid', find('button', 'files:layout.list'));
  await press('files:layout.list');
  await find('checkbox', 'files:favourites').click();
  await see('files-no-favourites', text('files:nothing.star.title'));
  await find('checkbox', 'files:favourites').click();
  await find('textbox', 'files:search').fill('nowhere');
  await see('files-nothing-found', text('files:nothing.search.title'));
  await press('clearSearch');
  await press('files:actions.for', { name: 'Lease' });
  await seeDialog('files-actions', 'files:actions.rename');
  await find('textbox', 'name.label').fill('a/b');
  await seeDialog('files-rename', 'cancel');
  await press('files:actions.for', { name: 'Lease' });
  await press('files:selection.start');
  await see('files-selection', text('files:selection.count', { count: 1 }));
  await press('delete');
  await seeDialog('files-delete', 'cancel');
  await press('cancel');
}

async function seeProtected({ page, find, text, press, see }) {
  await button(page, 'Locked').click();
  await find('textbox', 'password.label').fill('wrong');
  await press('password.unlock');
  await see('viewer-locked', text('errors:wrongPassword'));
  await find('textbox', 'password.label').fill(PASSWORD);
  await press('password.unlock');
  await find('button', 'viewer:find.label').waitFor();
  await openFromViewer({ press }, 'unprotect');
  await see('unprotect', text('protect:remove.effect'));
  await press('back');
  await openFromViewer({ press }, 'metadata');
  await see('keep-protection', find('switch', 'input.keepProtection'));
  await press('back');
}

async function seeDeletion({ page, find, text, press, see, seeDialog }) {
  await page.evaluate(async () => {
    const [{ id }] = await runtime.library.database.all("SELECT id FROM documents WHERE name = 'Locked'");
    await runtime.library.trash([id]);
  });
  await see('viewer-deleted', text('viewer:gone.title'));
  await press('back');
  await press('trash:title');
  await see('trash', find('button', 'trash:eraseAll'));
  await press('trash:eraseAll');
  await seeDialog('trash-erase', 'trash:erase');
  await see('trash-empty', text('trash:empty'));
  await press('back');
}

async function seeExport({ text, press, see, openTab }) {
  await openTab('settings');
  await press('settings:exportAll');
  await see('export', text('transfer:heading'));
  await press('transfer:action');
  await see('export-ready', text('transfer:ready'));
}

export async function tourFiles(guide) {
  await guide.start();
  for (const part of [seeImport, seeList, seeProtected, seeDeletion, seeExport]) await part(guide);
}
