import { expect, test as baseTest, type Page } from '@playwright/test';

import { CATEGORY_INDICATORS } from '@/constants/indicators';
import { FRAMEWORK_LABELS, LEVEL_LABELS } from '@/constants/labels';
import type { DevOptions } from '@/dev/dev-options';
import type { Flag } from '@/domain/flags';
import { createNamePattern, DIFF_ROW_NAME, getLineIndex } from '@/test/accessible-names';
import { getProblem } from '@/test/real-content';

/** Drives the browser preview by touch. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Loads the preview with whatever the browser has stored. */
  async load(options: Partial<DevOptions> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ menu: 'hidden', ...options })}`);
  }

  /** Completes onboarding, then loads the preview again with `options`. */
  async install(options?: Partial<DevOptions>) {
    await this.load();
    await this.tapButton('Start reviewing');
    await this.openTab('Home');
    if (options) await this.load(options);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name: createNamePattern(name) });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getDiffRow(lineId: string) {
    return this.getButton(DIFF_ROW_NAME).nth(getLineIndex(lineId));
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).first().tap();
  }

  /** Taps near the start of the row, whose centre can be off screen. */
  async tapDiffRow(lineId: string) {
    await this.getDiffRow(lineId).tap({ position: { x: 40, y: 10 } });
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async openProblem(problemId: string) {
    const { framework, level, title } = getProblem(problemId);
    await this.selectOption(FRAMEWORK_LABELS[framework]);
    await this.tapButton(`${FRAMEWORK_LABELS[framework]} ${LEVEL_LABELS[level]}`);
    await this.tapButton(title);
  }

  async waitForSheetToClose() {
    await this.getButton('Dismiss').waitFor({ state: 'detached' });
  }

  async dismissSheet() {
    await this.getButton('Dismiss').tap({ position: { x: 10, y: 10 } });
    await this.waitForSheetToClose();
  }

  async buyAdvancedPack() {
    await this.openTab('Settings');
    await this.tapButton('Store');
    await this.tapButton('Buy · $4.99');
    await this.getText('Owned').waitFor();
  }

  async addFlags(flags: Flag[]) {
    for (const { lineId, category } of flags) {
      await this.tapDiffRow(lineId);
      await this.tapButton(CATEGORY_INDICATORS[category].label);
      await this.waitForSheetToClose();
    }
  }
}

/** Provides `app`, and fails the test on an uncaught error, console error or console warning. */
export const test = baseTest.extend<{ app: AppPage; expectedMessage: RegExp | null }>({
  expectedMessage: [null, { option: true }],
  app: async ({ page, expectedMessage }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      // Chromium's own messages, such as those of its software GPU, have no arguments.
      const isFromScript = message.args().length > 0;
      if (isFromScript && ['error', 'warning'].includes(message.type()))
        messages.push(message.text());
    });

    await runTest(new AppPage(page));

    expect(messages.filter((message) => !expectedMessage?.test(message))).toEqual([]);
  },
});
