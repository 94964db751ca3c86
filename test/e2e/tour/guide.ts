import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { launch } from '../support/app';
import { findTextFaults, scaleText } from './text-faults';

/** The tour's documents, and the names of open-source packages. Such names are shortened or wrapped by design. */
const NAMES = /^(Lease|Form|Locked)\b|^@|\.(zip|jpg)$/;

function translatorFor(language) {
  const folder = join('src/locales', language);
  const namespaces = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [basename(file, '.json'), JSON.parse(readFileSync(join(folder, file), 'utf8'))]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

async function findAccessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    // These two judge the order of a browser's Tab key, which the phone's views do not share.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`));
}

/** Finds controls by their keys in src/locales, and judges each screen that `see` is called on. */
export function guideFor(page, { name: setUpName, language, theme, textScale, runsAxe }) {
  const t = translatorFor(language);
  const find = (role, key, values) => page.getByRole(role, { name: t(key, values), exact: true }).last();
  const press = (key, values) => find('button', key, values).click();

  /** Waits for `landmark`, which is the last part of the screen to arrive. */
  async function see(screen, landmark) {
    await landmark.waitFor();
    const faults = await page.evaluate(findTextFaults, NAMES);
    if (runsAxe) faults.push(...(await findAccessFaults(page)));
    const folder = process.env.SCREENSHOTS;
    if (folder) await page.screenshot({ path: join(folder, setUpName, `${screen}.png`), scale: 'css' });
    expect.soft(faults, screen).toEqual([]);
  }

  return {
    page,
    t,
    find,
    press,
    see,
    text: (key, values) => page.getByText(t(key, values), { exact: true }).filter({ visible: true }).last(),
    openTab: (tab) => find('tab', `tabs.${tab}`).click(),
    /** Sees the sheet or the dialog that has the button `exit`, and presses that. */
    async seeDialog(screen, exit = 'close', values) {
      const way = page.getByRole('dialog').getByRole('button', { name: t(exit, values), exact: true });
      await see(screen, way);
      await way.click();
    },
    async start(options) {
      if (textScale) await page.addInitScript(scaleText, textScale);
      await launch(page, { ...options, settings: { language, theme, autoCapture: false } });
    },
  };
}
