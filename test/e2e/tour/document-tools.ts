import { button } from '../support/app';
import { addDocuments, leaveUnsaved, makeLease, openFromViewer } from './documents';

async function seeViewer({ find, text, press, see, seeDialog }) {
  await see('viewer', find('img', 'page', { page: 1 }));
  await press('viewer:position', { page: 1, total: 4 });
  await seeDialog('viewer-jump', 'cancel');
  await press('viewer:find.label');
  await find('textbox', 'viewer:find.label').fill('rent');
  await see('viewer-find', text('viewer:find.position', { number: 1, total: 1 }));
  await press('viewer:find.close');
  await press('viewer:actions');
  await seeDialog('viewer-actions');
}

/** Each begins on its tool's screen, and ends back in the viewer. */
const TOOLS = {
  async protect({ find, text, press, see, seeDialog }) {
    await find('textbox', 'password.label').fill('abcd');
    await press('protect:action');
    await see('protect', text('protect:problems.mismatch'));
    await press('back');
    await seeDialog('leave', 'discard');
  },
  async watermark({ find, text, press, see }) {
    await see('watermark', find('img', 'page', { page: 1 }));
    await find('radio', 'watermark:kind.logo').click();
    await see('watermark-logo', text('watermark:logo.hint'));
    await press('back');
  },
  async stamp({ page, find, text, press, see }) {
    await see('stamp', find('img', 'page', { page: 1 }));
    await page.evaluate(() => {
      window.space = Promise.withResolvers();
      navigator.storage.estimate = () => space.promise;
    });
    await press('watermark:stamp.action');
    await see('job-progress', find('button', 'cancel'));
    await page.evaluate(() => space.resolve({ quota: 0 }));
    await see('job-failed', text('job.failed'));
    await page.evaluate(() => delete navigator.storage.estimate);
    await press('retry');
    await see('job-saved', text('job.saved'));
    await press('done');
  },
  async redact(guide) {
    const { find, press, see, seeDialog } = guide;
    await find('radio', 'redact:modes.phrase').click();
    await find('textbox', 'redact:phrase.label').fill('rent');
    await press('redact:phrase.mark');
    await seeDialog('redact-phrase', 'done');
    await see('redact', find('img', 'page', { page: 1 }));
    await press('redact:action');
    await seeDialog('redact-save');
    await leaveUnsaved(guide);
  },
  async hiddenData({ text, press, see }) {
    await see('hidden-data', text('redact:hidden.title'));
    await press('back');
  },
  async split({ find, text, press, see }) {
    await find('textbox', 'ranges.label').fill('9');
    await see('split-refused', text('ranges.outOfRange', { entry: '9', last: 4 }));
    await find('textbox', 'ranges.label').clear();
    await find('radio', 'pages:split.modes.every.name').click();
    await see('split', text('pages:split.outcome', { count: 4 }));
    await press('back');
  },
  async organize(guide) {
    const { find, press, see, seeDialog } = guide;
    await find('checkbox', 'page', { page: 2 }).click();
    await press('pages:organize.turnRight');
    await see('organize', find('button', 'pages:organize.selectNone'));
    await press('save');
    await seeDialog('organize-save');
    await leaveUnsaved(guide);
  },
  async fitToSize({ find, press, see }) {
    await find('radio', 'compress:other').click();
    await see('fit-to-size', find('textbox', 'compress:typedSize'));
    await press('back');
  },
  async toImages({ text, press, see }) {
    await see('to-images', text('convert:pages.resolution'));
    await text('convert:pages.dpi', { dpi: 72 }).click();
    await press('convert:pages.action');
    await see('to-images-ready', text('convert:pages.ready'));
    await press('done');
  },
  async metadata({ text, press, see }) {
    await see('metadata', text('pages:metadata.effect'));
    await press('back');
  },
  async listen({ page, text, press, see, seeDialog }) {
    await press('listen:speed');
    await see('listen', page.getByRole('button', { name: /heating/ }));
    await press('listen:speed');
    await press('listen:sleep.title');
    await seeDialog('listen-sleep');
    await press('listen:voice.title');
    await seeDialog('listen-voice', 'listen:voice.language');
    await seeDialog('listen-language');
    await press('close');
    for (let turns = 0; turns < 3; turns++) await press('listen:nextPage');
    await see('listen-no-text', text('listen:noText.title'));
    await press('back');
  },
};

export async function tourDocumentTools(guide) {
  await guide.start();
  await addDocuments(guide, { Lease: await makeLease() });
  await button(guide.page, 'Lease').click();
  await seeViewer(guide);
  for (const [tool, seeTool] of Object.entries(TOOLS)) {
    await openFromViewer(guide, tool);
    await seeTool(guide);
  }
}
