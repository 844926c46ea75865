import AsyncStorage from '@react-native-async-storage/async-storage';
import { decode, keyOf } from '../checklists/storedFormat';
import { encode } from '../checklists/storedText';

// Damaged text that has no copy yet, by section.
const uncopied = new Map();

// The first damage is kept for good, as it is the nearest to what the user had.
async function copyDamage(section) {
  if (!uncopied.has(section)) return;
  const [key, text] = [`${keyOf(section)}:damaged`, uncopied.get(section)];
  const first = await AsyncStorage.getItem(key);
  if (first !== text) await AsyncStorage.setItem(first === null ? key : `${key}-latest`, text);
  uncopied.delete(section);
}

/** Never rejects: a section that can't be had comes back as `{ unread }`. */
export async function readSection(section) {
  try {
    const text = await AsyncStorage.getItem(keyOf(section));
    const result = decode(section, text);
    if (result.isDamaged) uncopied.set(section, text);
    return result;
  } catch {
    return { unread: 'failed' };
  }
}

/** Damage is written over only once its copy is safe. */
export async function writeSection(section, { value, losses }) {
  await copyDamage(section);
  await AsyncStorage.setItem(keyOf(section), encode(section, value, losses));
}
