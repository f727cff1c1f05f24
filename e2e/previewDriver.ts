import { expect, test as baseTest, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview by roles and labels. A string name must match exactly. */
export class PreviewDriver {
  constructor(
    readonly page: Page,
    private readonly screenshotDirectory: string,
  ) {}

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  async press(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).first().click();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async expectText(text: string | RegExp) {
    // Playwright treats a no-break space as a space in a string, but not in a pattern.
    const matcher =
      typeof text === 'string' ? text : new RegExp(text.source.replaceAll(' ', '\\s'), text.flags);
    await expect(this.page.getByText(matcher).filter({ visible: true }).first()).toBeVisible();
  }

  /** Types a whole number on the score keypad and presses Enter. */
  async enterScore(score: number) {
    for (const digit of String(score)) await this.press(digit);
    await this.press('Enter');
  }

  /** Waits for the pending mark writes, which a reload would interrupt. */
  async waitUntilSaved() {
    await expect(this.page.getByTestId('saving-indicator')).toHaveCount(0);
  }

  /** Returns from a screen that a tab's list opened. On a tablet the list is already visible. */
  async leaveDetail() {
    if (this.page.viewportSize().width < 768) await this.press('Back');
  }

  async dismissSheet() {
    await this.getControl('Dismiss').click({ position: { x: 8, y: 8 } });
    await expect(this.getControl('Dismiss')).toBeHidden();
  }

  async addSampleClass() {
    await this.press('Try a sample class');
    // The count is higher until the sample's marks are stored.
    await this.expectText(/^50 to mark$/);
  }

  async openSampleClass() {
    await this.addSampleClass();
    await this.press(/^10B Biology/);
    await expect(this.getControl('Class actions')).toBeVisible();
  }

  /** Makes the SQL statements that contain `sqlText` fail, also after a reload. */
  async failStatements(sqlText: string) {
    function corruptStatements(text: string) {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (message.data?.source?.includes(text)) message.data.source = 'INVALID SQL';
        postMessage.call(this, message);
      };
    }
    await this.page.addInitScript(corruptStatements, sqlText);
    await this.page.evaluate(corruptStatements, sqlText);
  }

  /** Keeps the SQL statements that contain `sqlText` from ever running. */
  async blockStatements(sqlText: string) {
    await this.page.evaluate((text) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (!message.data?.source?.includes(text)) postMessage.call(this, message);
      };
    }, sqlText);
  }

  /** Writes screenshots/<device>/<name>.png once layout has settled. */
  async saveScreenshot(name: string) {
    await this.page.waitForTimeout(500);
    await this.page.screenshot({
      path: `${this.screenshotDirectory}/${name}.png`,
      style: '.__expo_fast_refresh { display: none !important; }',
    });
  }
}

/** Approximates the status bar and home indicator of a device with the page's size. */
function getSafeAreaInsets(page: Page) {
  const { width } = page.viewportSize();
  if (width <= 320) return { top: 20, bottom: 0 };
  return width < 768 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
}

/** Provides `app`, opened on an empty database. An uncaught page error fails the test. */
export const test = baseTest.extend<{ app: PreviewDriver }>({
  app: async ({ page }, runTest, { project }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(page) });
    await page.goto('/', { timeout: 200_000 });
    await runTest(new PreviewDriver(page, project.name.replace('screenshots-', 'screenshots/')));
    expect(pageErrors).toEqual([]);
  },
});
