import * as fc from 'fast-check';
import templates from '../../src/assets/templates.json';
import { undoEdit } from '../../src/checklists/editUndo';
import { addItems, renameItem } from '../../src/checklists/itemEditing';
import { readList } from '../../src/checklists/pasting';
import { checklist } from '../support/data';
import { appWith, NOON } from './support/app';

const FAMILY = '👨‍👩‍👧‍👦';
const titlesOf = (text) => readList(text, 100).titles;
const start = (fields) => appWith([checklist({ at: NOON, ...fields })]);

test.each([
  ['## Kitchen\n- [ ] **Oven** off\n---\n,,', ['Oven off']],
  ['** Bags [1/3]\n- [X] Tent\n- [ ] Stove', ['Tent', 'Stove']],
  ['Garage:\n- Door down\n- Light off', ['Door down', 'Light off']],
  ['- Boots [shop](https://example.com/a/long/address)\n- Hat', ['Boots shop', 'Hat']],
  ['-Passport\n-Socks', ['Passport', 'Socks']],
  ['1.Hat\n2)Cap', ['Hat', 'Cap']],
  ['a) Door\nb) Gate', ['Door', 'Gate']],
  ['o\tTent\no\tPegs', ['Tent', 'Pegs']],
  ['✅ Tickets\n☑️ Visa\n▪️ Belt\n⬜ Shoes', ['Tickets', 'Visa', 'Belt', 'Shoes']],
  ['Door\tTRUE\nGate\tFALSE', ['Door', 'Gate']],
  ['- 2. floor windows\n- 18 C freezer', ['2. floor windows', '18 C freezer']],
  ['Trip\n====\n**Bags**\n* Tent ✔\n\u001b[32m* Pegs\u001b[0m', ['Tent', 'Pegs']],
  ['| Door | [x] |\n|---|---|\n| Gate | `shut` |', ['Door', 'Gate shut']],
  ['- Kitchen:\n  - Oven off\n- Tell Sam:\n- Gate', ['Oven off', 'Tell Sam:', 'Gate']],
  ['* Tent\n** Pegs\n** Poles', ['Tent', 'Pegs', 'Poles']],
  ['# Tent\n# Pegs', ['Tent', 'Pegs']],
  ['Oven off\n**Gas off**\nMeter reading:', ['Oven off', 'Gas off', 'Meter reading:']],
  ['✔️ Done', ['Done']],
  ['- [ ] Oven off\n', ['Oven off']],
])('%j gives its items alone', (text, titles) => {
  expect(titlesOf(text)).toEqual(titles);
});

test.each([
  '1.5 L water\n-18 C freezer\n#3 key\n🔥 Stove off',
  '(020) 7946 0000 call\nA. Smith rung\no rings packed\n2 * 4 timber',
  '2. floor windows',
  '+ 4 °C fridge',
  '- 18 C freezer',
  '(020) 7946 0000 call',
  'Meter reading:',
  '<b>Door</b> & "gate"',
  '__proto__',
  ...templates.map(({ items }) => items.join('\n')),
])('%j stays as it is', (text) => {
  expect(titlesOf(text)).toEqual(text.split('\n'));
});

test('the items are the same whatever the line ends, blank lines, spaces, bullets and accents', () => {
  const titles = ['Stove off', 'Café door locked', `${FAMILY} all out`];
  const blanks = fc.constantFrom('', ' ', '\t', '\u00a0', '\ufeff', '\u200b');
  const bullets = fc.constantFrom(
    '',
    '- ',
    '* ',
    '•',
    '•\t',
    '1. ',
    '12) ',
    '[ ] ',
    '- [x] ',
    '☐ ',
    '– ',
    '✅',
  );
  const ends = fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\n \n', '\n-\n', '\u2028', '\u0085');
  const line = fc.tuple(blanks, bullets, fc.constantFrom('NFC', 'NFD'), blanks, ends);
  fc.assert(
    fc.property(fc.tuple(line, line, line), (dress) => {
      const text = dress.map(
        ([lead, bullet, form, tail, end], index) =>
          lead + bullet + titles[index].normalize(form) + tail + end,
      );
      expect(titlesOf(text.join(''))).toEqual(titles);
    }),
  );
});

test('an emoji counts as one character, but a letter under a heap of marks does not', () => {
  for (const emoji of [FAMILY, '🇬🇧', '👍🏽', '1️⃣']) {
    expect(titlesOf(emoji.repeat(80))).toEqual([emoji.repeat(80)]);
    expect(readList(emoji.repeat(81), 1).reason).toBe('This item has 81 characters. The limit is 80.');
  }
  for (const heap of ['\u0301', '\u200d👩']) expect(titlesOf(`x${heap.repeat(5000)}`)).toEqual([]);
});

test('a paste says what it did, and Undo takes all of it back', () => {
  const app = start({ size: 1 });
  app.do(addItems, { text: '# A\n- One\n# B\n- Two\n- Three', batchId: 'new' });
  expect([app.titles.length, app.state.edits.at(-1).text]).toEqual([
    4,
    'Added 3 items. Left out 2 headings.',
  ]);
  app.do(undoEdit);
  expect([app.titles, app.state.edits]).toEqual([['Item 1'], []]);
});

test('lines that are too long or too many wait with the reason, and cost no other line', () => {
  const app = start({ size: 98 });
  const long = 'x'.repeat(81);
  app.do(addItems, { text: `- One\n- ${long}\n- Two\n- Three`, batchId: 'new' });
  expect(app.titles.slice(98)).toEqual(['One', 'Two']);
  expect(app.state.leftOver).toEqual({
    text: `${long}\nThree`,
    reason:
      '1 line is over the limit of 80 characters. 1 line doesn’t fit: the limit is 100 items in a checklist.',
  });
});

test.each([' \n- \n', '\u3164', '\u2800\u2800', '\u2063', '\u061c \u3164', '- \u3164\n- \u2800'])(
  '%j is refused as having no text',
  (text) => {
    expect(start().do(addItems, { text, batchId: 'new' }).message).toBe(
      'An item needs some text, such as “Stove off”.',
    );
  },
);

test.each([
  ['a 5 MB line', 'x'.repeat(5_000_000)],
  ['a letter with 500,000 marks', `x${'\u0301'.repeat(500_000)}`],
])('%s is refused before any work on it', (_, text) => {
  const app = start();
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const refusals = [app.do(addItems, { text }), app.do(renameItem, { itemId: app.list.items[0].id, text })];
  for (const { message } of refusals) expect(message).toMatch('The limit is 50,000 characters');
  expect([normalize.mock.calls.length, app.titles.length]).toEqual([0, 4]);
});

test('a paste into an item renames it and adds the rest after it, and Undo brings back its tick', () => {
  const app = start({ size: 2, confirmed: 2 });
  const before = app.list.items;
  app.do(renameItem, { itemId: before[0].id, text: 'Gas off\nTaps off', batchId: 'new' });
  expect([app.titles, app.ticks]).toEqual([['Gas off', 'Taps off', 'Item 2'], '001']);
  app.do(undoEdit);
  expect(app.list.items).toEqual(before);
});

test('a paste into an item whose first line is too long leaves that item its title and tick', () => {
  const app = start({ size: 1, confirmed: 1 });
  app.do(renameItem, { itemId: app.list.items[0].id, text: `${'x'.repeat(81)}\nTaps off`, batchId: 'new' });
  expect([app.titles, app.ticks]).toEqual([['Item 1', 'Taps off'], '10']);
});
