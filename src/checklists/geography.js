import { Refusal } from './refusal';
import { tidy } from './text';

const EARTH_RADIUS_M = 6_371_000;
const COORDINATES = /^\(?([-+]?\d+(?:\.\d+)?)°?(?: ?[,;] ?| )([-+]?\d+(?:\.\d+)?)°?\)?$/;

const radians = (degrees) => (degrees * Math.PI) / 180;

function distanceM(a, b) {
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

export const isOnEarth = ({ latitude, longitude }) => Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;

export const coordinatesText = ({ latitude, longitude }) => `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;

export function readCoordinates(text) {
  const match = COORDINATES.exec(tidy(text).replaceAll('−', '-'));
  if (!match) throw new Refusal('Write latitude, then longitude, such as 51.5007, -0.1246.');
  const point = { latitude: Number(match[1]), longitude: Number(match[2]) };
  if (!isOnEarth(point)) throw new Refusal('Latitude goes from -90 to 90, and longitude from -180 to 180.');
  return point;
}
