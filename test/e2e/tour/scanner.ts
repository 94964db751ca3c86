import { chooseFiles } from '../support/app';

async function seeNoCamera({ page, find, text, press, see, seeDialog }) {
  await press('files:scan');
  await see('scan-denied', text('scanner:denied.title'));
  await chooseFiles(page, find('button', 'scanner:importInstead'), { 'Notes.png': 'not a picture' });
  await seeDialog('scan-refused');
  await press('close');
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await press('files:scan');
  await see('scan-broken', text('scanner:broken.title'));
  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await press('retry');
}

async function seeCard({ find, text, press, see, seeDialog }) {
  await find('radio', 'scanner:modes.idCard').click();
  await see('scan-card-front', find('heading', 'scanner:sides.front'));
  await press('scanner:camera.shutter');
  await see('scan-card-back', text('scanner:camera.turnOver'));
  await press('scanner:camera.shutter');
  await see('scan-card-review', find('button', 'scanner:purpose.add'));
  await press('scanner:purpose.add');
  await seeDialog('scan-card-purpose', 'cancel');
  await press('close');
  await seeDialog('scan-close', 'scanner:close.keep');
  await see('files-unfinished-scan', text('files:notices.unfinishedCard'));
  await press('files:scan');
  await seeDialog('scan-resume', 'scanner:resume.startOver');
}

async function seeDocument({ find, press, see, seeDialog }) {
  for (const total of [1, 2]) {
    await press('scanner:camera.shutter');
    await find('button', 'scanner:camera.review', { total }).waitFor();
  }
  await see('scan-camera', find('button', 'scanner:camera.shutter'));
  await press('scanner:camera.review', { total: 2 });
  await find('radio', 'filters.original').click();
  await see('scan-review', find('button', 'scanner:review.filterAll'));
  await press('scanner:review.crop');
  await see('scan-crop', find('button', 'scanner:crop.topLeft'));
  await press('cancel');
  await press('scanner:order.title');
  await see('scan-order', find('button', 'scanner:order.earlier'));
  await press('done');
  await press('delete');
  await seeDialog('scan-delete', 'cancel');
  await press('save');
  await seeDialog('scan-name', 'cancel');
}

export async function tourScanner(guide) {
  await guide.start({ tier: 'free' });
  for (const part of [seeNoCamera, seeCard, seeDocument]) await part(guide);
}
