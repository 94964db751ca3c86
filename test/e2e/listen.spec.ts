import { encryptPdf } from '../support/make-pdf';
import { linesPdf } from '../support/text-pdf';
import { button, field, heading, launch, openTool, openToolWith } from './support/app';
import { readStorage } from './support/storage';
import { expect, test } from './support/test';

const HIGHLIGHT = 'rgb(255, 214, 0)';
const linesOf = (page) =>
  Array.from(
    { length: 30 },
    (_, index) => `Remark ${index + 1} on sheet ${page} is about the orchard by the old mill.`,
  );
const PAGES = [1, 2, 3].map(linesOf);

/** Gives the browser voices. What they are told goes into `spoken`, and lasts until `finishSpeaking()`. */
function installVoices(page) {
  return page.addInitScript(() => {
    const voices = [
      ['Remote', 'en-US', false],
      ['First', 'en-US', true],
      ['Second', 'en-GB', true],
      ['Erste', 'de-DE', true],
    ].map(([name, lang, localService]) => ({ name, lang, localService, voiceURI: name }));
    let current;
    const synthesis = {
      getVoices: () => voices,
      cancel: () => (current = null),
      speak(utterance) {
        current = utterance;
        window.spoken.push({ text: utterance.text, rate: utterance.rate, voice: utterance.voice.name });
        utterance.onstart();
      },
      get speaking() {
        return Boolean(current);
      },
    };
    Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    window.spoken = [];
    window.finishSpeaking = () => current.onend();
  });
}

async function listenTo(page, bytes, password) {
  await installVoices(page);
  await launch(page);
  await openToolWith(page, 'From PDF', 'Listen', { 'Orchard.pdf': bytes }, password);
  // However slow the machine, no utterance times out and each skip starts at a sentence's beginning.
  await page.evaluate(() => void (Date.now = Number.bind(null, Date.now())));
}

const lastSpoken = (page) => expect.poll(() => page.evaluate(() => window.spoken.at(-1)));

async function slide(page, name, share) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 10 + share * (width - 20), y: height / 2 } });
}

async function expectCurrent(page, text) {
  const sentence = button(page, text);
  await expect(sentence).toHaveCSS('background-color', HIGHLIGHT);
  await expect(sentence).toBeInViewport({ ratio: 1 });
  const bar = await page.getByRole('slider').first().boundingBox();
  await expect.poll(() => sentence.boundingBox().then(({ y, height }) => y + height)).toBeLessThan(bar.y);
}

test('acceptance 11: a text-layer PDF plays at 1.5×, with the current sentence highlighted', async ({ page }) => {
  await listenTo(page, await linesPdf(PAGES));
  await button(page, 'Speed').click();
  await slide(page, 'Speed', 2 / 3);
  await expect(button(page, 'Speed')).toHaveText('1.5×');
  await button(page, 'Play').click();
  await lastSpoken(page).toEqual({ text: PAGES[0][0], rate: 1.5, voice: 'First' });
  await expectCurrent(page, PAGES[0][0]);

  await page.evaluate(() => window.finishSpeaking());
  await lastSpoken(page).toMatchObject({ text: PAGES[0][1], rate: 1.5 });
  await expectCurrent(page, PAGES[0][1]);
  await expect(button(page, PAGES[0][0])).not.toHaveCSS('background-color', HIGHLIGHT);
});

test('every way of moving keeps the sentence in view, and the document resumes after a restart', async ({ page }) => {
  await listenTo(page, await linesPdf(PAGES));
  await button(page, 'Page 1 of 3').click();
  await field(page, 'Page number').fill('2');
  await button(page, 'Go').click();
  await button(page, PAGES[1][2]).click();
  await lastSpoken(page).toMatchObject({ text: PAGES[1][2] });

  await button(page, 'Back 15 seconds').click();
  await expectCurrent(page, PAGES[0][28]);
  await button(page, 'Forward 15 seconds').click();
  await expectCurrent(page, PAGES[1][1]);

  await button(page, 'Sleep timer').click();
  await page.getByRole('radio', { name: 'End of page' }).click();
  await slide(page, 'Position', 59.5 / 90);
  await lastSpoken(page).toMatchObject({ text: PAGES[1][29] });
  await expectCurrent(page, PAGES[1][29]);
  await page.evaluate(() => window.finishSpeaking());
  await expect(button(page, 'Play')).toBeVisible();
  await button(page, 'Forward 15 seconds').click();
  await expectCurrent(page, PAGES[2][3]);

  await button(page, 'Play').click();
  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate(() => speechSynthesis.speaking)).toBe(false);
  await page.reload();
  await openTool(page, 'From PDF', 'Listen');
  await button(page, 'From Files').click();
  await button(page.getByRole('dialog'), 'Orchard').click();
  await expectCurrent(page, PAGES[2][3]);
});

test('the voice follows the document’s language, and the screen says when there is none', async ({ page }) => {
  await listenTo(
    page,
    await linesPdf([['The rent is due on the first of the month.']], (doc) => doc.setLanguage('de-AT')),
  );
  await button(page, 'Play').click();
  await lastSpoken(page).toMatchObject({ voice: 'Erste' });
  await expect(page.getByText('seems to be in another language: English')).toBeVisible();
  await button(page, 'Switch').click();
  await lastSpoken(page).toMatchObject({ voice: 'First' });
  await button(page, 'Back').click();

  await openToolWith(page, 'From PDF', 'Listen', { 'Kira.pdf': await linesPdf(PAGES, (doc) => doc.setLanguage('tr')) });
  await expect(page.getByText('no voice for this language: Turkish')).toBeVisible();
  await expect(button(page, 'Play')).toBeDisabled();
  await button(page, 'Voice').click();
  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/First/, /Second/]);
  await page.getByRole('radio', { name: 'Second' }).click();
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Play').click();
  await lastSpoken(page).toMatchObject({ voice: 'Second' });
});

test('listening to a protected document stores none of its text', async ({ page }) => {
  await listenTo(page, encryptPdf(await linesPdf(PAGES), { password: 'secret12' }), 'secret12');
  await button(page, PAGES[0][1]).click();
  await lastSpoken(page).toMatchObject({ text: PAGES[0][1] });
  await button(page, 'Back').click();
  expect(Object.values(await readStorage(page)).some((bytes) => bytes.includes('old mill'))).toBe(false);
});

test('a page without text says so, and playing goes past it by itself', async ({ page }) => {
  await page.addInitScript(() => void (speechSynthesis.getVoices = () => []));
  await launch(page);
  await openToolWith(page, 'From PDF', 'Listen', { 'Scan.pdf': await linesPdf([[], ['Short.'], ['Done.']]) });
  await expect(heading(page, 'No readable text on this page')).toBeVisible();
  await button(page, 'Play').click();
  await expect(button(page, 'Done.')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
});
