import { listsToAlert } from '../../../src/checklists/alerts';
import { confirmItem } from '../../../src/checklists/confirmations';
import { adopt } from '../../../src/checklists/loading';
import { Refusal } from '../../../src/checklists/refusal';
import { openApp, settle } from '../../../src/checklists/settle';
import { INITIAL_STATE } from '../../../src/checklists/state';
import { decode, keyOf, SECTIONS } from '../../../src/checklists/storedFormat';
import { encode } from '../../../src/checklists/storedText';
import { refreshZone } from '../../../src/utils/wallClock';
import { stored } from '../../support/data';

export const NOON = Date.parse('2027-01-06T12:00:00Z');

const { DateTimeFormat } = Intl;

/** Sets the device's zone and a British locale. Date stays in `dateZone`, as it does under Hermes after a flight. */
export function setZone(zone, dateZone = zone) {
  globalThis.setProcessZone(dateZone);
  const overrides = zone === dateZone ? {} : { timeZone: zone };
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale ?? 'en-GB', { ...options, ...overrides }),
    );
  refreshZone();
}

function opened(texts, now) {
  const read = (state, section) => adopt(state, section, decode(section, texts[keyOf(section)] ?? null));
  return settle(SECTIONS.reduce(read, openApp(INITIAL_STATE)), now);
}

/** The rules with a clock and no screen, applied as the store applies them. */
export const appWith = (checklists, options, now) => appOn(stored(checklists, options), now);

/** The same, from the text of each key. */
export function appOn(texts, now = NOON) {
  return {
    now,
    state: opened(texts, now),
    get list() {
      return this.state.checklists[0];
    },
    get ticks() {
      return this.list.items.map((item) => Number(item.confirmed)).join('');
    },
    get titles() {
      return this.list.items.map((item) => item.title);
    },
    get alerts() {
      return listsToAlert(this.state);
    },
    /** Acts on the first checklist unless told otherwise, and returns any refusal. */
    do(rule, input) {
      try {
        this.state = settle(rule(this.state, { listId: this.list?.id, ...input }, this.now), this.now);
        return null;
      } catch (error) {
        if (error instanceof Refusal) return error;
        throw error;
      }
    },
    confirm(...indexes) {
      for (const index of indexes) this.do(confirmItem, { itemId: this.list.items[index].id });
    },
    at(time) {
      this.now = typeof time === 'string' ? Date.parse(time) : time;
      this.state = settle(this.state, this.now);
    },
    wait(ms) {
      this.at(this.now + ms);
    },
    restart() {
      this.state = opened(
        Object.fromEntries(SECTIONS.map((section) => [keyOf(section), encode(section, this.state[section])])),
        this.now,
      );
    },
  };
}
