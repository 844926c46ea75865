import { Refusal } from './refusal';
import { tidy } from './text';

const EARTH_RADIUS_M = 6_371_000;
// Further than anyone gets in the minutes that a crossing takes to be reported.
const LONG_GONE_M = 20_000;

const ANGLE = String.raw`([NSEW]? ?[-+]?\d+(?:\.\d+)? ?[°º]?(?: ?[NSEW])??)`;
const COORDINATES = new RegExp(String.raw`^\(?${ANGLE}(?: ?[,;] ?| )${ANGLE}\)?$`);
const HOW_TO_WRITE = 'Write latitude, then longitude, such as 51.5007, -0.1246.';

const radians = (degrees) => (degrees * Math.PI) / 180;

export function distanceM(a, b) {
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const across =
    Math.cos(radians(a.latitude)) * Math.cos(radians(b.latitude)) * haversine(b.longitude - a.longitude);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine(b.latitude - a.latitude) + across)));
}

/** 'inside' or 'outside', or null for a fix too vague to tell. */
export function sideOf(region, fix) {
  const [distance, error] = [distanceM(region, fix), fix.accuracy ?? Infinity];
  if (distance - error > region.radius) return 'outside';
  return distance <= region.radius && error <= region.radius ? 'inside' : null;
}

export const isLongGone = (region, fix) => distanceM(region, fix) - (fix.accuracy ?? 0) > LONG_GONE_M;

export const coordinatesText = ({ latitude, longitude }) => `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;

/** `[latitude, longitude]` from two angles, which compass letters may sign and put in either order. */
function inDegrees(angles) {
  const numbers = angles.map((angle) => Number(angle.match(/[-+]?[\d.]+/)[0]));
  const letters = angles.join('').replace(/[^NSEW]/g, '');
  if (!letters) return numbers;
  if (!/^([NS][EW]|[EW][NS])$/.test(letters) || numbers.some((number) => number < 0))
    throw new Refusal(HOW_TO_WRITE);
  const signed = numbers.map((number, index) => ('SW'.includes(letters[index]) ? -number : number));
  return 'NS'.includes(letters[0]) ? signed : signed.reverse();
}

export function readCoordinates(typed) {
  const text = tidy(typed).replaceAll('−', '-').toUpperCase();
  if (/^[-+]?\d+,\d+$/.test(text)) {
    throw new Refusal(`${text} could be one number with a decimal comma. ${HOW_TO_WRITE}`);
  }
  // A letter between the numbers is the first one's, unless that has one in front.
  const match = COORDINATES.exec(/^\(?[NSEW]/.test(text) ? text : text.replace(/ ?([NSEW]) /, '$1, '));
  if (!match) throw new Refusal(HOW_TO_WRITE);
  const [latitude, longitude] = inDegrees(match.slice(1));
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    throw new Refusal('Latitude goes from -90 to 90, and longitude from -180 to 180.');
  }
  return { latitude, longitude };
}
