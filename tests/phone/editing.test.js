import { checklist, fence, stored } from '../support/data';
import { device } from './support/device';
import { launch, leaveAndReturn, NOW, onDisk, pass, setAppState } from './support/phone';
import { count, fire, press, screen, sees, type } from './support/user';

const field = (label) => screen().getAllByLabelText(label).at(-1);
const titles = () => onDisk('checklists')[0].items.map(({ title }) => title);

async function edit(fields) {
  await launch(stored([checklist({ at: NOW, confirmed: 4, ...fields })]));
  await press('Edit');
}

test('a letter and Backspace, or a refused rename, keep the tick, and a real rename does not', async () => {
  await edit();
  for (const text of ['Item 4x', 'Item 4', 'Item', 'x'.repeat(81), '']) await type('Item title', text);
  await fire(field('Item title'), 'blur');
  await pass(100);
  expect(onDisk('checklists')[0].items[3]).toMatchObject({ title: 'Item 4', confirmed: true });
  await type('Item title', 'Gas off');
  await fire(field('Item title'), 'blur');
  await type('Item title', 'Item 4');
  await press('Done');
  expect(count()).toBe('3 / 4');
});

test('two deletes and a removed place are undone in turn, and the offer ends with the editor', async () => {
  await edit({ geo: fence() });
  for (const name of ['Delete Item 1', 'Delete Item 2', 'Change location', 'Remove location'])
    await press(name);
  expect([sees(/Removed the place/), device.regions]).toEqual([true, null]);
  for (let undos = 0; undos < 3; undos += 1) await press(/^Undo/);
  expect([titles(), device.regions.length]).toEqual([['Item 1', 'Item 2', 'Item 3', 'Item 4'], 1]);
  for (const name of ['Delete Item 1', 'Done', 'Edit']) await press(name);
  expect(sees(/^Deleted/)).toBe(false);
});

test('a blank checklist with a name asks before it is dropped', async () => {
  await launch(stored([]));
  await press('Blank checklist');
  await type('Checklist name', 'Boat');
  await press('Done');
  expect(sees(/has no items/)).toBe(true);
  await press('Keep editing');
  expect(onDisk('checklists')).toMatchObject([{ name: 'Boat' }]);
  for (const name of ['Done', 'Discard']) await press(name);
  expect(onDisk('checklists')).toEqual([]);
});

test('a named blank checklist whose only item is still in the field is kept without a question', async () => {
  await launch(stored([]));
  await press('Blank checklist');
  await type('Checklist name', 'Boat');
  await type('New item', 'Sails down');
  await press('Done');
  expect(count()).toBe('0 / 1');
});

test('text in "New item" is there on the return, and is added if the app never comes back', async () => {
  await edit();
  await type('New item', 'Ke');
  await leaveAndReturn();
  expect([field('New item').props.value, titles().length]).toEqual(['Ke', 4]);
  await type('New item', 'Keys');
  await setAppState('background');
  await launch();
  expect([titles().slice(4), count()]).toEqual([['Keys'], '4 / 5']);
});

test('text that was added after a return is not added again at the next opening', async () => {
  await edit();
  await type('New item', 'Keys');
  await leaveAndReturn();
  await press('Add');
  await launch();
  expect(titles().slice(4)).toEqual(['Keys']);
});

test('a huge paste is refused without being drawn, and what was typed stays', async () => {
  await edit();
  await type('New item', 'Keys');
  await type('New item', 'x'.repeat(5_000_000));
  expect([field('New item').props.value, sees(/50,000 characters/)]).toEqual(['Keys', true]);
});

test('the note on sequential mode describes it as it is set', async () => {
  await edit();
  expect(sees(/in any order/)).toBe(true);
  await press('Sequential mode', 'switch');
  expect([sees(/in any order/), sees(/one at a time/)]).toEqual([false, true]);
});
