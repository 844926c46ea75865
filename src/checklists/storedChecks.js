// What a stored value must be.

export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
export const isText = (value) => typeof value === 'string';
export const isWords = (value) => isText(value) && value.trim() !== '';
export const isFlag = (value) => typeof value === 'boolean';
export const isStamp = (value) =>
  isText(value) && /^\d{4}-\d\d-\d\dT/.test(value) && !Number.isNaN(Date.parse(value));

export const between = (min, max) => (value) => Number.isFinite(value) && value >= min && value <= max;
export const oneOf = (values) => (value) => values.includes(value);
export const orNull = (check) => (value) => value === null || check(value);
export const optional = (check) => (value) => value === undefined || value === null || check(value);

export function shape(fields) {
  const checks = Object.entries(fields);
  return (value) => isObject(value) && checks.every(([name, check]) => check(value[name]));
}

export const sortedBy = (field, values) => [...values].sort((a, b) => a[field] - b[field]);

/**
 * From `{ field: [check, fallback, loss?] }`, a function that replaces each field that fails, and reports its loss.
 * A fallback may be a function of the whole value and its place in a list.
 */
export function repairer(fields) {
  // Named up front, as unpacking arrays for every stored item slows the start.
  const rules = Object.entries(fields).map(([name, [check, fallback, loss]]) => ({
    name,
    check,
    fallback,
    loss,
  }));
  return (value, lose, place) => {
    let repaired = value;
    for (const { name, check, fallback, loss = 'details' } of rules) {
      if (check(value[name])) continue;
      repaired = {
        ...repaired,
        [name]: typeof fallback === 'function' ? fallback(repaired, place) : fallback,
      };
      lose(loss);
    }
    return repaired;
  };
}
