import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { createI18n } from '../../src/shared/i18n/createI18n';
import type { Language } from '../../src/shared/i18n/languages';
import type { Localization } from '../../src/shared/i18n/localization';
import { swipeElement } from './swipeElement';

export const BACKUP_PATH = 'test/backup/fixtures/format-1.doselight';

export const TAB_NAMES = ['today', 'medicines', 'health', 'insights', 'settings'] as const;

type TabName = (typeof TAB_NAMES)[number];

/** Operates the app in any language. Of two controls with one name, the later one is on top. */
export class AppDriver {
  readonly page: Page;
  readonly t: Localization['t'];

  constructor(page: Page, language: Language) {
    this.page = page;
    this.t = createI18n(language).t;
  }

  /** The first button whose name starts with `title`. */
  getRow(title: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)}`) }).first();
  }

  async pressRow(title: string): Promise<void> {
    await this.getRow(title).click();
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).last().click();
  }

  getOption(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async selectOption(name: string): Promise<void> {
    await this.getOption(name).last().click();
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name, exact: true });
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.getSwitch(name).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  getTab(tab: TabName): Locator {
    return this.page.getByRole('tab', { name: this.t(`navigation:${tab}`) });
  }

  async openTab(tab: TabName): Promise<void> {
    await this.getTab(tab).click();
  }

  async goBack(): Promise<void> {
    await this.pressButton(this.t('common:back'));
  }

  /** Presses the backdrop of the top sheet. */
  async closeSheet(): Promise<void> {
    const sheets = this.page.getByRole('dialog');
    const topSheet = sheets.nth((await sheets.count()) - 1);
    await this.page.locator('#app').click({ position: { x: 1, y: 1 } });
    await topSheet.waitFor({ state: 'detached' });
  }

  /** Confirms the open picker. `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(value: string): Promise<void> {
    const input = this.page.locator('.system-dialog input');
    await input.fill(value);
    await input.press('Enter');
  }

  async chooseFile(buttonName: string, filePath: string): Promise<void> {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooserPromise).setFiles(filePath);
  }

  /** Chooses a backup file on the restore screen, and decrypts it with `TEST_PASSPHRASE`. */
  async openBackup(filePath = BACKUP_PATH): Promise<void> {
    await this.chooseFile(this.t('backup:restore.choose'), filePath);
    await this.fillField(this.t('backup:passphrase'), TEST_PASSPHRASE);
    await this.pressButton(this.t('backup:restore.open'));
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async revealDeleteButton(rowTitle: string): Promise<void> {
    await swipeElement(this.getRow(rowTitle), { deltaX: -110 });
  }

  async submitPassword(password: string): Promise<void> {
    await this.fillField(this.t('lock:fields.password'), password);
    await this.pressButton(this.t('lock:lockScreen.unlock'));
  }

  async failUnlockAttempts(attemptCount: number): Promise<void> {
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
      await this.submitPassword('incorrect');
      await this.page.getByRole('alert').waitFor();
    }
  }

  async completeOnboarding(name = 'Alex Rivera'): Promise<void> {
    await this.fillField(this.t('profile:name.label'), name);
    await this.pressButton(this.t('profile:onboarding.continue'));
  }
}
