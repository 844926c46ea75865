import { DAY, HOUR } from '../support/data.js';
import { expect, test } from './app.mjs';

const MONDAY_MORNING = Date.parse('2027-01-04T07:40Z');
const MINT = 'rgb(67, 206, 162)';

const hasMint = (page) =>
  page
    .locator('#root *')
    .evaluateAll(
      (nodes, mint) => nodes.some((node) => getComputedStyle(node).backgroundColor === mint),
      MINT,
    );

test('a week on default settings, two departures a day: no morning opens on a tick, and no evening on "You\'re set"', async ({
  app,
  page,
}) => {
  test.setTimeout(300_000);
  async function openAt(time) {
    await app.pause();
    await page.clock.setFixedTime(time);
    await page.reload();
  }
  async function lockUp() {
    for (let done = 1; done <= 8; done += 1) {
      await app.isAt(`${done} of 8`);
      await app.tap(app.button);
      await expect(app.count).toHaveText(`${done} / 8`);
      if (done < 8) await app.tap(app.next);
    }
    await expect(app.summary).toContainText("You're set");
    expect(await hasMint(page)).toBe(true);
  }

  await page.clock.setFixedTime(MONDAY_MORNING);
  await app.open();
  for (const name of ['Start from template', /^Home lockup/, 'Done']) await app.press(name);

  for (let day = 0; day < 7; day += 1) {
    await openAt(MONDAY_MORNING + day * DAY);
    await expect(app.count).toHaveText('0 / 8');
    expect(await hasMint(page)).toBe(false);
    if (day > 0) await expect(app.text('Last round: 8 / 8, yesterday 18:40')).toBeVisible();
    await lockUp();

    await openAt(MONDAY_MORNING + day * DAY + 11 * HOUR);
    await expect(app.summary).toContainText('You were set07:40 · 11 h ago');
    await expect(page.getByText("You're set")).toHaveCount(0);
    await expect(app.text('8 ticks are 11 h old')).toBeVisible();
    expect(await hasMint(page)).toBe(false);
    for (const name of ['Start again', 'Reset']) await app.press(name);
    await lockUp();
  }
});
