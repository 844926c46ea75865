// Hermes's Date keeps the zone that the app started in, while Intl follows the device.
// So every offset comes from Intl, and a Date only ever carries a calendar day.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const NUMERIC = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const remembered = new Map();

/** Drops all that was worked out for the zone, which may have changed since. */
export function refreshZone() {
  remembered.clear();
}

/** Intl is slow, so what depends on it is kept until the next `refreshZone`. */
export function perZone(key, compute) {
  if (!remembered.has(key)) remembered.set(key, compute());
  return remembered.get(key);
}

export const startOfMinute = (at) => Math.floor(at / MINUTE) * MINUTE;

/** As read off a clock, so that an age always agrees with the time beside it. */
export const minutesBetween = (from, to) => (startOfMinute(to) - startOfMinute(from)) / MINUTE;

function offsetAt(at) {
  const instant = startOfMinute(at);
  return perZone(instant, () => {
    const text = perZone('numeric', () => new Intl.DateTimeFormat('en-US', NUMERIC)).format(instant);
    const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
    // iOS can rewrite the pattern for its 12-hour setting, whatever was asked for.
    const half = text.match(/([ap])\.? ?m/i)?.[1].toLowerCase();
    const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
    return Date.UTC(year, month - 1, day, hours, minute) - instant;
  });
}

/** The device's calendar day at an instant, as a Date at noon, where no clock change can move it. */
export function dayAt(at) {
  const wall = new Date(at + offsetAt(at));
  return new Date(wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate(), 12);
}

/** When the device's clock reads `minutes` past midnight on `day`. */
export function instantOn(day, minutes) {
  const midnight = Date.UTC(day.getFullYear(), day.getMonth(), day.getDate());
  const wall = midnight + minutes * MINUTE;
  const [before, after] = [offsetAt(midnight - DAY), offsetAt(midnight + 2 * DAY)];
  const isAfterChange =
    before !== after && offsetAt(wall - before) === after && offsetAt(wall - after) === after;
  // The earlier offset gives a repeated time's first occurrence, and moves a skipped time forward by the gap.
  return wall - (isAfterChange ? after : before);
}

export const toIso = (at) => new Date(at).toISOString();
