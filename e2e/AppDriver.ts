import { readFileSync } from 'node:fs';

import { formatter } from '@lingui/format-po';
import type { Page } from '@playwright/test';

const catalogByLanguage = new Map();

function translateMessage(language, message) {
  if (!catalogByLanguage.has(language)) {
    catalogByLanguage.set(
      language,
      Object.values(formatter().parse(readFileSync(`src/i18n/catalogs/${language}.po`, 'utf8'), {})),
    );
  }
  const translations = catalogByLanguage
    .get(language)
    .filter((entry) => entry.message === message && entry.translation);
  return translations.length > 0 ? translations.map((entry) => entry.translation) : [message];
}

/** Operates the dev entry point. A name is an English message, which is translated, or a regular expression. */
export class AppDriver {
  language = 'en';

  constructor(readonly page: Page) {}

  /** `options` are the query parameters of the dev entry point. */
  async launchApp(options = {}) {
    this.language = options.language ?? 'en';
    await this.page.goto(`/?${new URLSearchParams({ today: '2027-05-12', ...options })}`);
    await this.page.waitForFunction(() => globalThis.navigationRef?.isReady(), null, { timeout: 60_000 });
  }

  async openRoute(name, params) {
    await this.page.evaluate((route) => globalThis.navigationRef.navigate(route.name, route.params), { name, params });
  }

  /** Matches a whole spoken label, or its first comma-separated parts. */
  getNamePattern(name) {
    return name instanceof RegExp
      ? name
      : new RegExp(`^(${translateMessage(this.language, name).map(RegExp.escape).join('|')})(,|$)`);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name: this.getNamePattern(name) }).last();
  }

  /** Waits for the writes that the press started, because a screen navigates only after its save is committed. */
  async pressControl(role, name) {
    await this.getControl(role, name).click();
    await this.page.waitForFunction(() => globalThis.fakeServices.disk.pendingWriteCount === 0);
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  enterText(label, text) {
    return this.page
      .getByLabel(this.getNamePattern(label))
      .and(this.page.locator('input:visible, textarea:visible'))
      .last()
      .fill(text);
  }

  /** Opens the picker behind the button `name` and chooses `value`, a `LocalDate` or a `LocalTime`. */
  async pickValue(name, value) {
    await this.pressButton(name);
    await this.enterText('System picker value', value);
    await this.pressButton('Done');
  }

  /** `file` is a path, or a Playwright file payload. */
  async chooseFile(file, buttonName = 'Choose a file') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressButton(buttonName)]);
    await chooser.setFiles(file);
  }

  advanceTime(durationMilliseconds) {
    return this.page.evaluate((duration) => globalThis.fakeServices.clock.advanceTime(duration), durationMilliseconds);
  }
}
