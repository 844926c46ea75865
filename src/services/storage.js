import AsyncStorage from '@react-native-async-storage/async-storage';
import { decode, keyOf } from '../checklists/storedFormat';
import { encode } from '../checklists/storedText';

/** Never rejects: a section that can't be had comes back as `{ unread }`. */
export async function readSection(section, { mayRepair }) {
  try {
    const text = await AsyncStorage.getItem(keyOf(section));
    const result = decode(section, text);
    if (result.isDamaged) {
      if (!mayRepair) return { unread: 'failed' };
      await AsyncStorage.setItem(`${keyOf(section)}:damaged`, text);
    }
    return result;
  } catch {
    return { unread: 'failed' };
  }
}

export const writeSection = (section, value) => AsyncStorage.setItem(keyOf(section), encode(section, value));
