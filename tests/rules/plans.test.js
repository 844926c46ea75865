import * as fc from 'fast-check';
import { confirmItem, resetList } from '../../src/checklists/confirmations';
import { renameList, setResetRule, setSequential } from '../../src/checklists/editing';
import { trialDaysLeft, unlockPro } from '../../src/checklists/entitlement';
import { noteAccess, saveFence } from '../../src/checklists/fences';
import { addItems } from '../../src/checklists/itemEditing';
import { createList, deleteList, duplicateList, setActive } from '../../src/checklists/library';
import { trialEndingNotice } from '../../src/checklists/notices';
import { choose, preference } from '../../src/checklists/preferences';
import { activeLists } from '../../src/checklists/tabs';
import { DAY, fence, FREE, iso, manyLists, trialFrom } from '../support/data';
import { appWith, NOON } from './support/app';

const ALWAYS = { location: 'always', servicesOn: true };
const onTrial = (lists, options) => appWith(lists, { entitlement: trialFrom(0, NOON), ...options });
const tabs = (app) => activeLists(app.state.checklists).map((list) => list.name);

test.each([
  [0, 7, true, false],
  [5 * DAY - 1, 3, true, false],
  [5 * DAY, 2, true, true],
  [7 * DAY - 1, 1, true, true],
  [7 * DAY, 0, false, false],
  [-90 * DAY, 7, true, false],
])('%i ms into the trial, %i days are left', (elapsed, days, isPro, warns) => {
  const app = onTrial([]);
  app.wait(elapsed);
  expect([trialDaysLeft(app.state), app.state.isPro, trialEndingNotice(app.state) !== null]).toEqual([
    days,
    isPro,
    warns,
  ]);
});

test('at the end of the trial the list last used stays active, not the one last edited or made', () => {
  const app = onTrial(manyLists(3, 3, { at: NOON - DAY, lastUsedAt: null }));
  app.do(resetList, { listId: app.state.checklists[1].id });
  app.wait(DAY);
  app.do(renameList, { text: 'Edited' });
  app.do(createList, { listId: 'new', templateId: 'road-trip' });
  app.wait(7 * DAY);
  expect(tabs(app)).toEqual(['List 2']);
});

test('a free user is sent to the paywall by each Pro action, and keeps the free ones', () => {
  const app = appWith(manyLists(2, 1), {
    entitlement: FREE,
    theme: 'forest',
    appName: 'Cabin',
    appearance: 'dark',
  });
  const locked = { listId: app.state.checklists[1].id };
  const refusals = [
    app.do(createList, { listId: 'new', templateId: null }),
    app.do(duplicateList, { sourceId: app.list.id, listId: 'new' }),
    app.do(setActive, { ...locked, isActive: true }),
    app.do(addItems, { ...locked, text: 'More' }),
    app.do(saveFence, fence()),
    app.do(choose, { name: 'theme', value: 'sunset' }),
  ];
  expect(refusals.map((refusal) => refusal?.needsPro)).toEqual(Array(6).fill(true));
  expect([app.do(setSequential, { sequential: true }), app.do(setResetRule, { kind: 'daily' })]).toEqual([
    null,
    null,
  ]);
  expect(['theme', 'appName', 'appearance'].map((name) => preference(app.state, name))).toEqual([
    'ocean',
    'My Checklists',
    'dark',
  ]);
});

test('a free user is never stuck', () => {
  const lists = manyLists(3, 1, { at: NOON - DAY });
  lists[2].lastUsedAt = iso(NOON - 1000);
  const app = appWith(lists, { entitlement: FREE });
  app.do(deleteList);
  expect(tabs(app)).toEqual(['List 3']);
  app.do(deleteList);
  app.do(deleteList);
  app.do(createList, { listId: 'new', templateId: 'road-trip' });
  expect(tabs(app)).toEqual(['Road trip']);
});

test('no run of actions passes the tab limit, and expiry followed by purchase loses nothing', () => {
  const KINDS = [
    'create',
    'create',
    'duplicate',
    'delete',
    'toggle',
    'toggle',
    'confirm',
    'fence',
    'day',
    'back',
    'restart',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.nat(20)), { minLength: 10, maxLength: 60 });

  function act(app, [kind, pick], step) {
    const list = app.state.checklists[pick % app.state.checklists.length];
    const listId = list?.id;
    ({
      create: () => app.do(createList, { listId: `new${step}`, templateId: 'travel-prep' }),
      duplicate: () => app.do(duplicateList, { sourceId: listId, listId: `new${step}` }),
      delete: () => app.do(deleteList, { listId }),
      toggle: () => app.do(setActive, { listId, isActive: !list?.isActive }),
      confirm: () => app.do(confirmItem, { listId, itemId: list?.items[pick % 4].id }),
      fence: () => app.do(noteAccess, ALWAYS) || app.do(saveFence, { listId, ...fence() }),
      day: () => app.wait(pick * DAY * 0.3),
      back: () => app.wait(-pick * DAY * 0.1),
      restart: () => app.restart(),
    })[kind]();
  }

  fc.assert(
    fc.property(steps, (run) => {
      const app = onTrial(manyLists(4, 4, { at: NOON }));
      run.forEach((step, index) => {
        act(app, step, index);
        const { isPro, checklists } = app.state;
        if (isPro) expect(tabs(app).length).toBeLessThanOrEqual(5);
        else
          expect([tabs(app).length, checklists.some((list) => list.geo?.armed)]).toEqual([
            Math.min(1, checklists.length),
            false,
          ]);
      });
    }),
  );

  fc.assert(
    fc.property(steps, (run) => {
      const app = onTrial(manyLists(4, 4, { at: NOON }), { theme: 'forest' });
      run.filter(([kind]) => kind !== 'day').forEach((step, index) => act(app, step, index));
      const before = app.state.checklists;
      // With no tab at all, the free plan promotes one, which then stays.
      fc.pre(activeLists(before).length > 0);
      app.at(NOON + 8 * DAY);
      expect(app.state.isPro).toBe(false);
      app.restart();
      app.do(unlockPro, { token: 'paid' });
      app.do(noteAccess, ALWAYS);
      expect([app.state.checklists, preference(app.state, 'theme')]).toEqual([before, 'forest']);
    }),
  );
});
