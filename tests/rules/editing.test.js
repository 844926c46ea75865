import * as fc from 'fast-check';
import templates from '../../src/assets/templates.json';
import { addItems, deleteItem, moveItem, renameItem, renameList } from '../../src/checklists/editing';
import { readCoordinates } from '../../src/checklists/geography';
import { createList, deleteList, duplicateList } from '../../src/checklists/library';
import { readTitles } from '../../src/checklists/text';
import { confirmItem } from '../../src/checklists/ticks';
import { readMinutes, timeOf } from '../../src/checklists/timeOfDay';
import { checklist, manyLists } from '../support/data';
import { appWith } from './support/app';

const readTime = (text) => timeOf(readMinutes(text));

const FAMILY = '👨‍👩‍👧‍👦';

describe('pasted text', () => {
  test('gives the same items whatever its line ends, blank lines, spaces, bullets and accents', () => {
    const titles = ['Stove off', 'Café door locked', `${FAMILY} all out`];
    const blanks = fc.constantFrom('', ' ', '\t', '\u00a0', '\ufeff', '\u200b');
    const bullets = fc.constantFrom('', '- ', '* ', '•', '•\t', '1. ', '12) ', '[ ] ', '- [x] ', '☐ ', '– ');
    const ends = fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\n \n', '\n-\n', '\u2028', '\u0085');
    const lines = fc.array(fc.tuple(blanks, bullets, fc.constantFrom('NFC', 'NFD'), blanks, ends), {
      minLength: 3,
      maxLength: 3,
    });
    fc.assert(
      fc.property(lines, (dress) => {
        const text = dress.map(
          ([lead, bullet, form, tail, end], index) =>
            lead + bullet + titles[index].normalize(form) + tail + end,
        );
        expect(readTitles(text.join(''), 100)).toEqual(titles);
      }),
    );
  });

  test.each([
    '-18° freezer shut',
    '1.5 l water packed',
    '2 windows shut',
    '<b>Door</b> & "gate"',
    '✔️ Done',
    '__proto__',
  ])('leaves %s as it is', (title) => expect(readTitles(title, 1)).toEqual([title]));

  test('counts an emoji as one character', () => {
    for (const emoji of [FAMILY, '🇬🇧', '👍🏽', '1️⃣']) {
      expect(readTitles(emoji.repeat(80), 1)).toEqual([emoji.repeat(80)]);
      expect(() => readTitles(emoji.repeat(81), 1)).toThrow('This item has 81 characters. The limit is 80.');
    }
  });

  test.each([
    [`Fine\n\n${'x'.repeat(81)}`, 'Line 3 has 81 characters. The limit is 80.'],
    ['Item\n'.repeat(100_000), 'Line 97 doesn’t fit. The limit is 100 items in a checklist.'],
    [' \n- \n', 'An item needs some text, such as “Stove off”.'],
  ])('past a limit adds nothing and names the cause (%#)', (text, message) => {
    const app = appWith([checklist()]);
    expect(app.do(addItems, { text, batchId: 'new' }).message).toBe(message);
    expect(app.titles).toHaveLength(4);
  });

  test('into an item renames it and adds the other lines after it', () => {
    const app = appWith([checklist({ size: 2, confirmed: 2 })]);
    app.do(renameItem, { itemId: app.list.items[0].id, text: 'Gas off\nTaps off', batchId: 'new' });
    expect([app.titles, app.ticks]).toEqual([['Gas off', 'Taps off', 'Item 2'], '001']);
  });
});

test('renaming clears the tick for good, while a stray space does not', () => {
  const app = appWith([checklist({ size: 1, confirmed: 1 })]);
  const rename = (text) => app.do(renameItem, { itemId: app.list.items[0].id, text });
  rename('Item 1 ');
  expect(app.ticks).toBe('1');
  rename('Item 2');
  rename('Item 1');
  expect(app.ticks).toBe('0');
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

test('a blank checklist does not outlive a restart', () => {
  const app = appWith([]);
  app.do(createList, { listId: 'blank', templateId: null });
  expect(app.state.checklists).toHaveLength(1);
  app.restart();
  expect(app.state.checklists).toEqual([]);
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
    expect(readTitles(items.join('\n'), 9)).toEqual(items);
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
  expect(() => readCoordinates('51,5, -0,12')).toThrow('Write latitude');
  expect(() => readCoordinates('91, 0')).toThrow('Latitude goes');
});
