import templates from '../../src/assets/templates.json';
import { confirmItem } from '../../src/checklists/confirmations';
import { renameList } from '../../src/checklists/editing';
import { undoEdit } from '../../src/checklists/editUndo';
import { removeFence } from '../../src/checklists/fences';
import { readCoordinates } from '../../src/checklists/geography';
import {
  addItems,
  deleteItem,
  finishRenaming,
  keepWaitingText,
  moveItem,
  renameItem,
} from '../../src/checklists/itemEditing';
import { createList, deleteList, duplicateList } from '../../src/checklists/library';
import { readMinutes, timeOf } from '../../src/checklists/timeOfDay';
import { checklist, daily, DAY, fence, manyLists } from '../support/data';
import { appWith, NOON } from './support/app';

const readTime = (text) => timeOf(readMinutes(text));

const FAMILY = '👨‍👩‍👧‍👦';

describe('a confirmed item', () => {
  function start() {
    const app = appWith([
      checklist({ size: 3, confirmed: 2, at: NOON, resetRule: daily('04:00'), geo: fence() }),
    ]);
    const { items, geo } = app.list;
    return { app, items, geo, rename: (text) => app.do(renameItem, { itemId: items[0].id, text }) };
  }

  test('keeps its tick and time when its title ends up unchanged', () => {
    const { app, items, rename } = start();
    rename('Item 1x');
    expect(app.ticks).toBe('010');
    app.wait(5000);
    rename('Item 1 ');
    expect(app.list.items).toEqual(items);
  });

  test('loses its tick for good in a real rename', () => {
    const { app, rename } = start();
    rename('Gas off');
    app.do(finishRenaming);
    rename('Item 1');
    expect(app.ticks).toBe('010');
  });

  test('comes back from each of two deletes to its place, with its tick', () => {
    const { app, items } = start();
    for (const { id } of items.slice(0, 2)) app.do(deleteItem, { itemId: id });
    app.do(undoEdit);
    app.do(undoEdit);
    expect(app.list.items).toEqual(items);
  });

  test('comes back open from a rename or a delete if the list was reset meanwhile', () => {
    const { app, items, rename } = start();
    app.do(deleteItem, { itemId: items[1].id });
    rename('Item 1x');
    app.wait(DAY);
    rename('Item 1');
    app.do(undoEdit);
    expect([app.titles, app.ticks]).toEqual([['Item 1', 'Item 2', 'Item 3'], '000']);
  });

  test('and a removed place comes back too', () => {
    const { app, geo } = start();
    app.do(removeFence);
    app.do(undoEdit);
    expect(app.list.geo).toEqual(geo);
  });
});

test('text that was waiting when the app was closed is added at the next opening, as far as it fits', () => {
  const app = appWith([checklist({ size: 1 })]);
  const long = 'x'.repeat(81);
  app.do(keepWaitingText, { text: `Keys\n${long}`, batchId: 'new' });
  expect(app.titles).toEqual(['Item 1']);
  app.restart();
  app.restart();
  expect([app.titles, app.list.waiting.text]).toEqual([['Item 1', 'Keys'], long]);
});

test('undoing a delete never takes a checklist past 100 items, and the offer stays', () => {
  const app = appWith([checklist({ size: 100 })]);
  app.do(deleteItem, { itemId: app.list.items[0].id });
  app.do(addItems, { text: 'Keys', batchId: 'new' });
  expect([app.do(undoEdit).message, app.titles.length, app.state.edits.length]).toEqual([
    'The limit is 100 items in a checklist.',
    100,
    1,
  ]);
});

test('a moved item takes its tick along, through a restart', () => {
  const app = appWith([checklist({ size: 3, confirmed: 1 })]);
  app.do(moveItem, { itemId: app.list.items[0].id, to: 2 });
  app.restart();
  expect([app.titles, app.ticks]).toEqual([['Item 2', 'Item 3', 'Item 1'], '001']);
});

test('a checklist keeps its last item, and a name of 1 to 40 characters', () => {
  const app = appWith([checklist({ size: 1 })]);
  expect(app.do(deleteItem, { itemId: app.list.items[0].id }).message).toMatch('needs one item');
  expect(app.do(renameList, { text: ' ' }).message).toBe('The name can’t be empty.');
  expect(app.do(renameList, { text: 'x'.repeat(41) }).message).toBe(
    'The name has 41 characters. The limit is 40.',
  );
});

test('a duplicate has no ticks, and its name is shortened between emoji', () => {
  const app = appWith([checklist({ name: FAMILY.repeat(40), confirmed: 4 })]);
  app.do(duplicateList, { sourceId: app.list.id, listId: 'copy' });
  const copy = app.state.checklists[1];
  expect(copy.name).toBe(`${FAMILY.repeat(35)} copy`);
  expect(copy.items.map((item) => item.confirmed)).toEqual([false, false, false, false]);
});

test('a duplicate carries over fields that it knows nothing of', () => {
  const source = checklist({ colour: 'red' });
  source.items[0].note = 'Top lock too';
  const app = appWith([source]);
  app.do(duplicateList, { sourceId: source.id, listId: 'copy' });
  expect(app.state.checklists[1]).toMatchObject({
    colour: 'red',
    items: [{ note: 'Top lock too' }, {}, {}, {}],
  });
});

test('a blank checklist outlives a restart only if the user gave it something', () => {
  const app = appWith([]);
  app.do(createList, { listId: 'blank', templateId: null });
  app.do(createList, { listId: 'named', templateId: null });
  app.do(renameList, { listId: 'named', text: 'Boat' });
  app.restart();
  expect(app.state.checklists.map(({ name }) => name)).toEqual(['Boat']);
});

test('past 1.5 MB an addition is refused, but a confirm or a delete is not', () => {
  const app = appWith(manyLists(50, 1, { titles: Array(100).fill('鍵'.repeat(80)) }));
  expect(app.do(createList, { listId: 'new', templateId: 'road-trip' }).message).toMatch('1.5 MB');
  expect(app.do(confirmItem, { itemId: app.list.items[0].id })).toBeNull();
  expect(app.ticks[0]).toBe('1');
  for (let count = 0; count < 10; count += 1) app.do(deleteList);
  expect(app.do(createList, { listId: 'new', templateId: 'road-trip' })).toBeNull();
});

test('the five templates have 5 to 9 valid items each', () => {
  expect(templates.map(({ name }) => name)).toEqual([
    'Home lockup',
    'Night shutdown',
    'Travel prep',
    'Office closing',
    'Road trip',
  ]);
  for (const { items } of templates) {
    expect(items.length).toBeLessThanOrEqual(9);
    expect(items.length).toBeGreaterThanOrEqual(5);
  }
});

test.each([
  ['06:00', ['6', '06', '6:00', '06.00', '0600', '600', ' 6 AM ', '6a', '6h', '6h00', '6 00', '０６：００']],
  ['18:00', ['6 pm', '6PM', '6 p.m.', '6:00\u202fPM', '18', '1800']],
  ['12:30', ['1230', '12:30 pm', '12,30']],
  ['01:23', ['123']],
  ['12:00', ['12', '12 pm', 'noon']],
  ['00:00', ['12 am', '0', '24:00', 'Midnight']],
])('typed times that mean %s', (time, typed) => {
  expect(typed.map(readTime)).toEqual(typed.map(() => time));
});

test.each([
  ['25:00', 'Hours go'],
  ['24:01', 'Hours go'],
  ['6:75', 'Minutes go'],
  ['13 pm', 'With am or pm'],
  ['6:5', 'Write a time'],
  ['constructor', 'Write a time'],
  ['', 'Write a time'],
])('the time "%s" is refused with its reason', (typed, reason) => {
  expect(() => readTime(typed)).toThrow(reason);
});

test('coordinates are read as maps write them, and never guessed', () => {
  for (const text of ['51.5, -0.12', ' (51.5,−0.12) ', '51.5 -0.12']) {
    expect(readCoordinates(text)).toEqual({ latitude: 51.5, longitude: -0.12 });
  }
  for (const text of ['51.5° N, 0.12° W', '51.5n 0.12w', 'N 51.5 W 0.12', '0.12° W, 51.5° N']) {
    expect(readCoordinates(text)).toEqual({ latitude: 51.5, longitude: -0.12 });
  }
  expect(readCoordinates('33.9 S, 151 E')).toEqual({ latitude: -33.9, longitude: 151 });
  expect(() => readCoordinates('48,85')).toThrow('could be one number');
  for (const text of ['-51.5 N, 0.12 W', '51.5 N, 0.12 S'])
    expect(() => readCoordinates(text)).toThrow('Write latitude');
  expect(() => readCoordinates('51,5, -0,12')).toThrow('Write latitude');
  expect(() => readCoordinates('91, 0')).toThrow('Latitude goes');
});
