// A round is a checklist's items as a reset found them: `{ title, confirmed, confirmedAt }` each.

const UNSURE = '?';

export function roundOf(items, isCleared) {
  return items.map((item) => {
    const confirmed = item.confirmed && isCleared(item);
    return {
      title: item.title,
      confirmed,
      confirmedAt: confirmed && !item.doubted ? item.confirmedAt : null,
    };
  });
}

/** The stored form. It must be small, as a full store has to stay readable with a round on every checklist. */
export function packRound(round, items) {
  const places = new Map(items.map(({ title }, index) => [title, index]));
  let previous = 0;
  function sincePrevious(at) {
    const step = at - previous;
    previous = at;
    return step;
  }
  return {
    titles: round.map(({ title }) => places.get(title) ?? title),
    times: round.map(({ confirmed, confirmedAt }) => {
      if (!confirmed) return null;
      return confirmedAt ? sincePrevious(Date.parse(confirmedAt)) : UNSURE;
    }),
  };
}

/** The round, or null if it can't be read. `titleAt(index)` is the title of a stored item. */
export function unpackRound({ titles, times }, titleAt) {
  if (!Array.isArray(titles) || !Array.isArray(times) || titles.length !== times.length) return null;
  let at = 0;
  const round = titles.map((entry, index) => {
    const [title, step] = [Number.isInteger(entry) ? titleAt(entry) : entry, times[index]];
    if (typeof title !== 'string') return null;
    if (step === null || step === UNSURE) return { title, confirmed: step === UNSURE, confirmedAt: null };
    at += Number.isInteger(step) ? step : NaN;
    const confirmedAt = new Date(at).toJSON();
    return confirmedAt && { title, confirmed: true, confirmedAt };
  });
  return round.every(Boolean) ? round : null;
}
