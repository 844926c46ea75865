// These keep a value's identity when nothing changed, which is what spares a redraw and a write.

export function mapSame(values, change) {
  const changed = values.map(change);
  return changed.every((value, index) => value === values[index]) ? values : changed;
}

export function patch(object, fields) {
  return Object.keys(fields).every((key) => object[key] === fields[key]) ? object : { ...object, ...fields };
}

export function moved(values, from, to) {
  const rest = values.filter((_, index) => index !== from);
  rest.splice(clamp(to, 0, rest.length), 0, values[from]);
  return rest;
}

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** `compute`, run once for each object. State is never changed in place, so the result holds. */
export function perObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
