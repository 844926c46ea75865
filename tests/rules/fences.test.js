import * as fc from 'fast-check';
import { alertLines, dismissAlerts, leftOpenCount, notificationStyle } from '../../src/checklists/alerts';
import { resetList } from '../../src/checklists/confirmations';
import { crossFence } from '../../src/checklists/crossings';
import { undoEdit } from '../../src/checklists/editUndo';
import { noteAccess, removeFence, saveFence } from '../../src/checklists/fences';
import { sideOf } from '../../src/checklists/geography';
import { deleteList, setActive } from '../../src/checklists/library';
import { leaveApp } from '../../src/checklists/settle';
import { checklist, fence, HOME, metresNorth } from '../support/data';
import { appWith, NOON } from './support/app';

function atHome() {
  const app = appWith([checklist({ geo: fence() })]);
  app.do(noteAccess, { location: 'always' });
  app.do(crossFence, { side: 'inside' });
  return app;
}

test.each([
  [0, 10, 'inside'],
  [190, 65, 'inside'],
  [500, 10, 'outside'],
  [230, 65, null],
  [500, 2000, null],
  [0, 2000, null],
  [500, null, null],
])('a fix %i m from a 200 m fence, good to %s m, is %s', (metres, accuracy, side) => {
  expect(sideOf({ ...HOME, radius: 200 }, metresNorth(metres, accuracy))).toBe(side);
});

test('a fence works across the date line', () => {
  expect(
    sideOf(
      { latitude: 0, longitude: 179.9995, radius: 200 },
      { latitude: 0, longitude: -179.9995, accuracy: 5 },
    ),
  ).toBe('inside');
});

test('any run of events and restarts alerts once for each turn from inside to outside', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('inside', 'outside', 'restart'), { maxLength: 40 }), (events) => {
      const app = appWith([checklist({ geo: fence() })]);
      let alerts = 0;
      for (const side of events) {
        if (side === 'restart') app.restart();
        else app.do(crossFence, { side });
        alerts += app.alerts.length;
        app.do(dismissAlerts);
      }
      const sides = events.filter((event) => event !== 'restart').join(' ');
      expect(alerts).toBe(sides.split('inside outside').length - 1);
    }),
  );
});

test.each([
  ['was moved', (app) => app.do(saveFence, fence(metresNorth(5000))), 0],
  ['was inactive for a time', (app) => [false, true].map((isActive) => app.do(setActive, { isActive })), 0],
  [
    'lost permission for a time',
    (app) => ['denied', 'always'].map((location) => app.do(noteAccess, { location })),
    0,
  ],
  ['was removed and put back', (app) => [removeFence, undoEdit].map((rule) => app.do(rule)), 0],
  ['only changed its sound', (app) => app.do(saveFence, fence({ alertStyle: 'siren' })), 1],
])('"outside" after a fence %s', (_, change, alerts) => {
  const app = atHome();
  change(app);
  app.do(crossFence, { side: 'outside' });
  expect(app.alerts).toHaveLength(alerts);
});

test('an alert goes with its checklist', () => {
  const app = atHome();
  app.do(crossFence, { side: 'outside' });
  app.do(deleteList);
  expect(app.alerts).toEqual([]);
});

test.each([
  [5, 100],
  [249.6, 250],
  [50_000, 1000],
])('a radius of %s m is saved as %i m, a size that a phone can watch', (radiusM, saved) => {
  const app = atHome();
  app.do(saveFence, fence({ radiusM }));
  expect(app.list.geo.radiusM).toBe(saved);
});

test('an exit learnt late alerts only if the device was seen inside since the last reset', () => {
  const steps = fc.array(fc.constantFrom('inside', 'reset', 'tick', 'leaveApp', 'restart'), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(steps, (run) => {
      const app = appWith([checklist({ at: NOON - 1, geo: fence() })]);
      let [isFollowed, wasSeen] = [false, false];
      for (const step of run) {
        app.wait(1000);
        ({
          inside: () => app.do(crossFence, { side: 'inside', isOnScreen: true }),
          reset: () => app.do(resetList),
          tick: () => app.confirm(0),
          leaveApp: () => app.do(leaveApp),
          restart: () => app.restart(),
        })[step]();
        if (['inside', 'leaveApp', 'restart'].includes(step)) isFollowed = step === 'inside';
        if (['inside', 'reset'].includes(step)) wasSeen = isFollowed;
      }
      app.do(crossFence, { side: 'outside', isLate: true });
      expect(app.alerts.length).toBe(Number(wasSeen));
    }),
  );
});

test('an alert stops naming an item once it is confirmed, though a reset opens it again', () => {
  const app = atHome();
  app.do(crossFence, { side: 'outside' });
  app.confirm(0, 2);
  app.do(resetList);
  expect([leftOpenCount(app.alerts), alertLines(app.list)]).toEqual([2, ['Item 2', 'Item 4']]);
});

test('a siren left behind at home does not make the office’s gentle alert a siren', () => {
  const office = fence({ ...metresNorth(5000), alertStyle: 'gentle' });
  const app = appWith([
    checklist({ geo: fence({ alertStyle: 'siren' }) }),
    checklist({ order: 1, geo: office }),
  ]);
  for (const { id: listId } of app.state.checklists) {
    for (const side of ['inside', 'outside']) app.do(crossFence, { listId, side });
  }
  expect(app.alerts.map((list) => notificationStyle(app.state, list))).toEqual(['siren', 'gentle']);
});
