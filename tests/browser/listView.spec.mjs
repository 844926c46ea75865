import { checklist, daily, stored } from '../support/data.js';
import { middleOf } from '../support/touch.mjs';
import { expect, test } from './app.mjs';

const start = (app, fields) => app.open(stored([checklist(fields)]));
const scrollTop = (app) => app.list.evaluate((list) => list.scrollTop);

/** The rows' numbers in the order of Chromium's own accessibility tree, which is what a screen reader follows. */
async function readingOrder(page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  const byId = new Map(nodes.map((node) => [node.nodeId, node]));
  const rowsUnder = ({ role, name, childIds = [] } = {}) =>
    role?.value === 'checkbox'
      ? Number(name.value.match(/\d+/))
      : childIds.flatMap((id) => rowsUnder(byId.get(id)));
  return rowsUnder(nodes[0]);
}

test('a tick lands when the finger lifts, and only a double-tap takes it away', async ({ app }) => {
  await start(app);
  await app.finger.down(await middleOf(app.row('Item 1')));
  await expect(app.count).toHaveText('0 / 4');
  await app.finger.up();
  await app.tap(app.row('Item 2'), 2);
  await app.pause();
  await app.tap(app.row('Item 1'));
  await expect(app.text('Double-tap to unconfirm')).toBeVisible();
  await expect(app.count).toHaveText('2 / 4');
  await app.pause();
  await app.tap(app.row('Item 1'), 3);
  await expect(app.row('Item 1')).not.toBeChecked();
  await expect(app.row('Item 2')).toBeChecked();
});

test('fast taps on different rows all count, and nothing moves, even when saving fails', async ({
  app,
  page,
}) => {
  await start(app, { size: 5 });
  const rows = [1, 2, 3, 4, 5].map((number) => app.row(`Item ${number}`));
  const points = await Promise.all(rows.map(middleOf));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
  });
  await app.finger.taps(points, 40);
  await expect(app.count).toHaveText('5 / 5');
  await expect(app.text('aren’t saved yet')).toBeVisible();
  expect(await Promise.all(rows.map(middleOf))).toEqual(points);
});

test('a double-tap on Undo takes back one item', async ({ app, page }) => {
  await start(app, { confirmed: 3 });
  await app.tap(page.getByRole('button', { name: 'Undo Item 3' }), 2);
  await app.pause();
  await expect(app.count).toHaveText('2 / 4');
});

test('neither a scroll, a sideways slide nor the touch that stops a fling confirms', async ({ app }) => {
  await start(app, { size: 100 });
  const point = await middleOf(app.row('Item 6'));
  await app.finger.slide(point, -120, 0);
  await app.finger.slide(point, 0, -400, { steps: 5, stepMs: 10 });
  await app.list.evaluate((list) => new Promise((resolve) => list.addEventListener('scroll', resolve)));
  await app.finger.taps([point]);
  await app.pause();
  expect(await scrollTop(app)).toBeGreaterThan(400);
  await expect(app.count).toHaveText('0 / 100');
  await app.pause();
  await app.finger.taps([point]);
  await expect(app.count).toHaveText('1 / 100');
});

test('recycled rows show their own item’s state', async ({ app, page }) => {
  const list = checklist({ size: 100 });
  list.items.forEach(
    (item, index) => index % 3 === 2 && Object.assign(item, { confirmed: true, confirmedAt: list.createdAt }),
  );
  await app.open(stored([list]));
  for (const number of [30, 61, 100, 45, 1]) {
    await app.list.evaluate((view, top) => (view.scrollTop = top), (number - 3) * 59);
    await expect(app.row(`Item ${number}`)).toBeInViewport();
    const rows = await page
      .getByRole('checkbox')
      .evaluateAll((all) => all.map((row) => [row.ariaLabel, row.ariaChecked]));
    for (const [label, checked] of rows) expect(checked).toBe(String(label.match(/\d+/)[0] % 3 === 0));
  }
});

for (const [size, confirmed, above] of [
  [100, 60, null],
  [100, 99, 'Item 95'],
  [4, 3, 'Item 1'],
]) {
  test(`with ${confirmed} of ${size} confirmed, it opens on the first open item`, async ({ app }) => {
    await start(app, { size, confirmed });
    await expect(app.row(`Item ${confirmed + 1}`)).toBeInViewport({ ratio: 0.95 });
    if (above) await expect(app.row(above)).toBeInViewport();
  });
}

test('each tab opens on its own first open item, with its own ticks', async ({ app, page }) => {
  const sizes = { Long: [100, 70], Short: [3, 2], Fresh: [40, 0] };
  const titled = (name, length) => Array.from({ length }, (_, index) => `${name} ${index + 1}`);
  const lists = Object.entries(sizes).map(([name, [size, confirmed]], order) =>
    checklist({ name, order, confirmed, titles: titled(name, size) }),
  );
  await app.open(stored(lists));
  for (const name of ['Short', 'Long', 'Fresh', 'Long', 'Fresh', 'Short']) {
    await app.press(new RegExp(`^${name},`), 'tab');
    const [, confirmed] = sizes[name];
    await expect(app.row(`${name} ${confirmed + 1}`)).toBeInViewport({ ratio: 0.95 });
    const rows = await page
      .getByRole('checkbox')
      .evaluateAll((all) => all.map((row) => [row.ariaLabel, row.ariaChecked]));
    for (const [label, checked] of rows) {
      expect([label.split(' ')[0], checked]).toEqual([name, String(label.match(/\d+/)[0] <= confirmed)]);
    }
  }
  await expect(app.row('Short 1')).toBeInViewport();
});

test('sequential mode keeps the first open row in view', async ({ app }) => {
  await start(app, { size: 30, sequential: true });
  for (let number = 1; number <= 10; number += 1) {
    const row = app.row(`Item ${number}`);
    await expect(row).toBeInViewport({ ratio: 0.95 });
    await app.pause();
    await app.doubleTap(row);
    await expect(app.count).toHaveText(`${number} / 30`);
  }
});

test('mashing one spot confirms one item, though the next row scrolls under the finger', async ({ app }) => {
  await start(app, { size: 11, sequential: true });
  for (let number = 1; number <= 9; number += 1) await app.tap(app.row(`Item ${number}`));
  await app.pause();
  await app.finger.taps(Array(10).fill(await middleOf(app.row('Item 10'))), 150);
  await expect(app.row('Item 11')).toBeInViewport({ ratio: 0.95 });
  await expect(app.count).toHaveText('10 / 11');
});

test('a reset while the list is on screen goes back to the first item', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-06T05:50Z' });
  await start(app, {
    size: 60,
    confirmed: 40,
    resetRule: daily('06:00'),
    at: Date.parse('2027-01-06T05:00Z'),
  });
  await expect(app.row('Item 41')).toBeInViewport();
  await app.pause();
  await page.clock.fastForward('10:00');
  await expect(app.text('Last round: 40 / 60, today 05:00')).toBeVisible();
  await expect(app.row('Item 1')).toBeInViewport();
});

test('the keyboard alone closes a shop of 60 items', async ({ app, page }) => {
  await start(app, { size: 60 });
  await app.row('Item 1').focus();
  for (let number = 1; number < 60; number += 1) {
    await page.keyboard.press('Space');
    await expect(app.row(`Item ${number + 1}`)).toBeAttached();
    await page.keyboard.press(number % 2 ? 'Tab' : 'ArrowDown');
    await expect(app.row(`Item ${number + 1}`)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(app.count).toHaveText('60 / 60');
});

test('the mouse and a screen reader’s click work too', async ({ app }) => {
  await start(app);
  await app.row('Item 1').click();
  await app.pause();
  await app.row('Item 2').evaluate((row) => row.click());
  await expect(app.count).toHaveText('2 / 4');
});

test('a screen reader meets the rows in list order, wherever the list opens or scrolls to', async ({
  app,
  page,
}) => {
  async function expectOrderAround(number) {
    await expect(app.row(`Item ${number}`)).toBeInViewport();
    await app.pause();
    const heard = await readingOrder(page);
    expect(heard).toContain(number);
    expect(heard).toEqual(heard.toSorted((a, b) => a - b));
  }
  await start(app, { size: 60, confirmed: 40 });
  await expectOrderAround(41);
  await app.list.evaluate((list) => (list.scrollTop = 0));
  await expectOrderAround(1);
});

test('two browser tabs keep each other’s ticks', async ({ app, page, context }) => {
  await start(app);
  const other = await context.newPage();
  await other.goto('/');
  await other.getByRole('checkbox', { name: 'Item 2' }).tap();
  await expect(app.count).toHaveText('1 / 4');
  await page.bringToFront();
  await app.tap(app.row('Item 1'));
  await expect(other.getByTestId('progress-count')).toHaveText('2 / 4');
});

test('at 650 ms a tap, every tap on "Up next" counts while the list scrolls itself', async ({
  app,
  page,
}) => {
  await start(app, { size: 30, sequential: true });
  for (let number = 1; number <= 24; number += 1) {
    await app.tap(app.row(`Item ${number}`));
    await expect(app.count).toHaveText(`${number} / 30`);
    await page.waitForTimeout(650);
  }
});

test('the list keeps its place, and only its own rows, behind another screen', async ({ app, page }) => {
  await start(app, { size: 60 });
  await app.list.evaluate((list) => (list.scrollTop = 1200));
  await expect(app.row('Item 25')).toBeInViewport();
  for (const name of ['Settings', 'Back', 'Edit', 'Done']) await app.press(name);
  expect(await scrollTop(app)).toBe(1200);
  await expect(app.row('Item 25')).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30);
});

test('a checklist made behind a scrolled one opens on its first row', async ({ app, page }) => {
  await start(app, { size: 60, confirmed: 40 });
  for (const name of ['Library', 'New checklist', /^Office closing/, 'Done', 'Back']) await app.press(name);
  await expect(app.row('Everyone out')).toBeInViewport({ ratio: 1 });
  for (const name of ['Library', 'New checklist', 'Blank checklist']) await app.press(name);
  await page.keyboard.type('One\nTwo\nThree\n');
  for (const name of ['Done', 'Back']) await app.press(name);
  for (const title of ['One', 'Three']) await expect(app.row(title)).toBeInViewport({ ratio: 1 });
  await app.press(/^Lockup/, 'tab');
  await expect(app.row('Item 41')).toBeInViewport({ ratio: 0.95 });
});
