import { checklist, stored } from '../support/data.js';
import { middleOf } from '../support/touch.mjs';
import { expect, test } from './app.mjs';

async function edit(app, fields) {
  await app.open(stored([checklist(fields)]));
  await app.press('Edit');
}

const titles = (app) =>
  expect.poll(async () => (await app.stored('checklists'))[0].items.map(({ title }) => title));
const handle = (page, title) => page.getByRole('button', { name: `Reorder ${title}`, exact: true });

test('items are typed one after another, or pasted, and unsent text is added on leaving', async ({
  app,
  page,
}) => {
  await app.open();
  await app.press('Blank checklist');
  await page.keyboard.type('Stove off\nTaps off\n');
  await expect(app.field('New item')).toBeFocused();
  await page.keyboard.insertText('• Café shut\r\n\r\n- <b>Gate</b> 🔒 \r\n');
  await page.keyboard.type('Keys');
  await app.press('Done');
  await titles(app).toEqual(['Stove off', 'Taps off', 'Café shut', '<b>Gate</b> 🔒', 'Keys']);
  await expect(app.count).toHaveText('0 / 5');
});

test('a blank checklist left with no items is dropped', async ({ app }) => {
  await app.open(stored([]));
  await app.press('Blank checklist');
  await app.press('Done');
  await expect(app.text('Create your first checklist')).toBeVisible();
  expect(await app.stored('checklists')).toEqual([]);
});

test('a paste adds what fits, and the line that is too long is not lost without a question', async ({
  app,
}) => {
  const long = 'x'.repeat(81);
  await edit(app);
  await app.field('New item').fill(`## Kitchen\n- Fine\n- ${long}`);
  await expect(app.text('Added 1 item. Left out 1 heading.')).toBeVisible();
  await expect(app.text('1 line is over the limit of 80 characters.')).toBeVisible();
  await app.press('Done');
  await app.press('Keep editing');
  await expect(app.field('New item')).toHaveValue(long);
  await app.press('Done');
  await app.press('Leave');
  await expect(app.count).toHaveText('0 / 5');
  await expect(app.count).toBeVisible();
});

test('a title cleared letter by letter comes back whole, with its tick', async ({ app, page }) => {
  await edit(app, { size: 2, confirmed: 2 });
  await app.field('Item title').first().press('End');
  for (let count = 0; count < 6; count += 1) await page.keyboard.press('Backspace');
  await expect(app.text('An item needs some text')).toBeVisible();
  await app.press('Done');
  await expect(app.row('Item 1')).toBeChecked();
});

test('a paste of 5 MB is refused, and never drawn', async ({ app, page }) => {
  await edit(app);
  await app.field('New item').fill('Keys');
  await page.keyboard.insertText('x'.repeat(5_000_000));
  await expect(app.text('The limit is 50,000 characters')).toBeVisible();
  await expect(app.field('New item')).toHaveValue('Keys');
});

test('items move by dragging, by buttons and by keys, and a double-tap deletes just one', async ({
  app,
  page,
}) => {
  await edit(app);
  await app.finger.slide(await middleOf(handle(page, 'Item 1')), 0, 110);
  await titles(app).toEqual(['Item 2', 'Item 3', 'Item 1', 'Item 4']);
  await app.pause();
  await app.press('Reorder Item 4');
  await app.press('Move up');
  await handle(page, 'Item 2').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await titles(app).toEqual(['Item 3', 'Item 4', 'Item 2', 'Item 1']);
  await app.tap(page.getByRole('button', { name: 'Delete Item 3' }), 2);
  await app.pause();
  await titles(app).toEqual(['Item 4', 'Item 2', 'Item 1']);
});

test('a drag held at the edge scrolls to the end of a long list', async ({ app, page }) => {
  await edit(app, { size: 25 });
  const from = await middleOf(handle(page, 'Item 1'));
  await app.finger.down(from);
  for (const y of [from.y + 30, 600, 770]) await app.finger.move({ ...from, y });
  await expect(handle(page, 'Item 25')).toBeInViewport();
  await app.pause();
  await app.finger.up();
  await expect.poll(async () => (await app.stored('checklists'))[0].items.at(-1).title).toBe('Item 1');
});

test('the field in use stays in view when a keyboard takes half the screen', async ({ app, page }) => {
  await edit(app, { size: 9 });
  const last = app.field('Item title').last();
  await last.tap();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(last).toBeInViewport({ ratio: 1 });
  await app.field('New item').fill('One more');
  await app.press('Add');
  await expect(last).toHaveValue('One more');
  await expect(last).toBeInViewport({ ratio: 1 });
  await expect(app.field('New item')).toBeFocused();
});

test('a reset time is typed or nudged, with the next reset shown', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-06T12:00Z');
  await edit(app, { confirmed: 2, at: Date.parse('2027-01-01T12:00Z') });
  await app.press('Daily', 'radio');
  await app.field('Reset time').fill('6 pm');
  await page.keyboard.press('Enter');
  await expect(app.text('Next reset: today 18:00')).toBeVisible();
  await app.field('Reset time').fill('25:00');
  await page.keyboard.press('Enter');
  await expect(app.text('Hours go from 0 to 23.')).toBeVisible();
  await app.tap(page.getByRole('button', { name: '15 minutes later' }), 2);
  await expect(app.text('Next reset: today 18:30')).toBeVisible();
  await app.press('Weekly', 'radio');
  await app.press('Sun', 'radio');
  await app.press('Done');
  await expect(app.text(/Weekly · resets Sun,? 10 Jan 18:30/)).toBeVisible();
  await expect(app.count).toHaveText('2 / 4');
});
