// A stored time in the future comes from a clock that was wrong. None may hold back a reset or cause an alert.
import { mapSame, patch, perObject } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { isFarAhead } from './freshness';
import { isScheduled } from './resetKinds';
import { withTicksCleared } from './resets';

const LONG_AGO = toIso(0);

const tickStamps = (list) => list.items.map((item) => item.confirmedAt).filter(Boolean);

const latestStamp = perObject((list) => {
  const { lastResetAt, ruleChangedAt, lastUsedAt, geo } = list;
  const stamps = [
    lastResetAt,
    ruleChangedAt,
    lastUsedAt,
    geo?.lastInsideAt,
    geo?.leftAt,
    ...tickStamps(list),
  ];
  return Math.max(...stamps.filter(Boolean).map(Date.parse));
});

// The mark stays, or the tick would turn fresh when the clock caught up with it.
function withDoubts(list, now) {
  const doubt = (item) => (isFarAhead(item, now) ? patch(item, { doubted: true }) : item);
  const marked = patch(list, { items: mapSame(list.items, doubt) });
  return isScheduled(list.resetRule) ? withTicksCleared(marked, (item) => isFarAhead(item, now)) : marked;
}

export function settleStamps(stored, now) {
  if (latestStamp(stored) <= now) return stored;
  const list = withDoubts(stored, now);
  const pulledBack = (stamp, to) => (Date.parse(stamp) > now ? to : stamp);
  // Any boundary since the first tick must still clear it.
  const beforeTicks = toIso(Math.min(now, ...tickStamps(list).map(Date.parse)));
  return patch(list, {
    lastResetAt: pulledBack(list.lastResetAt, beforeTicks),
    resetDueAt: pulledBack(list.resetDueAt, undefined),
    ruleChangedAt: pulledBack(list.ruleChangedAt, beforeTicks),
    lastUsedAt: pulledBack(list.lastUsedAt, toIso(now)),
    geo:
      list.geo &&
      patch(list.geo, {
        lastInsideAt: pulledBack(list.geo.lastInsideAt, LONG_AGO),
        leftAt: pulledBack(list.geo.leftAt, LONG_AGO),
      }),
  });
}
