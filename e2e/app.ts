import { expect, type Locator, type Page } from '@playwright/test';
import { BOOK_TABLES } from '../src/book/undo';
import { instantAt } from '../src/domain/zone';
import { openShop, type TestShop } from '../test/shop';
import { NOW, wall, ZONE } from '../test/system';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** The app in a browser, driven as its owner would: by touch, and by the names on screen. */
export class App {
  constructor(readonly page: Page) {}

  /** A fresh install, at a fixed time that then runs on. */
  async open({ now = NOW } = {}) {
    await this.page.clock.install({ time: instantAt(wall(now), ZONE) });
    await this.restart();
  }

  /** Opens on a book that `fill` sets up through the app's own commands. */
  async openWith<Filled>(fill: (shop: TestShop) => Promise<Filled>, phone = {}) {
    const shop = await openShop(phone);
    await shop.settings({ guideDone: true });
    const filled = await fill(shop);
    const rows = {};
    for (const table of BOOK_TABLES) rows[table] = await shop.sql(`SELECT * FROM ${table}`);
    await this.open(phone);
    await this.page.evaluate((all) => globalThis.dev.loadRows(all), rows);
    await this.restart();
    return filled;
  }

  async openSample(phone = {}) {
    await this.open(phone);
    await this.page.evaluate(() => globalThis.dev.loadSampleShop());
    await this.restart();
  }

  async restart() {
    await this.page.goto('/');
    await expect(this.page.getByRole('tablist')).toBeVisible({ timeout: 60_000 });
  }

  /** Moves the clock forward, firing the timers that fall due. */
  async waitUntil(iso: string) {
    await this.page.clock.fastForward(
      instantAt(wall(iso), ZONE) - (await this.page.evaluate(() => Date.now())),
    );
  }

  /** Waits until the screen has stopped changing. */
  async settle() {
    for (let before, now = ''; now !== before; now = await this.page.content()) {
      before = now;
      await this.page.waitForTimeout(100);
    }
  }

  /** A string must match the whole name. */
  control = (name: Name, role: Role = 'button') => this.page.getByRole(role, { name, exact: true });

  /** Text that the user can see now: not on a covered screen or a neighbouring day. */
  text = (text: Name) =>
    this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([inert] *)'))
      .filter({ visible: true });

  tap = (name: Name, role: Role = 'button') => this.control(name, role).tap();

  tab = (name: string) => this.tap(name, 'tab');

  type = (label: Name, text: string) => this.control(label, 'textbox').fill(text);

  /** Uses one control of the dev panel. */
  async panel(name: Name, role: Role = 'button') {
    await this.tap('Dev panel');
    await this.page.getByRole('complementary').getByRole(role, { name, exact: true }).tap();
    await this.tap('Dev panel');
  }

  /** Touches the middle of the target, waits `hold` ms, moves and lets go. */
  async drag(target: Locator, { dx = 0, dy = 0, hold = 0 }) {
    await target.scrollIntoViewIfNeeded();
    // A list that is still scrolling into place would end a hold.
    if (hold) await this.settle();
    const box = await target.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, share) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints:
          type === 'touchEnd'
            ? []
            : [{ x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 + dy * share }],
      });
    await touch('touchStart', 0);
    await this.page.waitForTimeout(hold);
    if (dx || dy) for (let step = 1; step <= 10; step++) await touch('touchMove', step / 10);
    // Chromium swallows the tap that follows a fling.
    await this.page.waitForTimeout(120);
    await touch('touchEnd', 1);
    await session.detach();
  }

  longPress = (name: Name) => this.drag(this.control(name), { hold: 900 });

  sql = (sql: string, params = []) =>
    this.page.evaluate(([text, values]) => globalThis.dev.sql(text, values), [sql, params]);

  /** What would have left the app on a phone, oldest first. */
  outside = () => this.page.evaluate(() => globalThis.dev.outside());
}
