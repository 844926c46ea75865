// The one store, shared by the screens and the background task.
import { adopt } from '../checklists/loading';
import { Refusal } from '../checklists/refusal';
import { settle } from '../checklists/settle';
import { INITIAL_STATE } from '../checklists/state';
import { SECTIONS } from '../checklists/storedFormat';
import { createQueue } from '../utils/async';
import { patch } from '../utils/immutable';
import { readSection, writeSection } from './storage';

const RETRY_MS = 2000;

const listeners = new Set();
const inTurn = createQueue();
const onDisk = {};
let state = INITIAL_STATE;
let isSaveScheduled = false;
let retryTimer;

export const getState = () => state;

export function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const isUnwritten = (section) => !state.unread[section] && state[section] !== onDisk[section];

function publish(next) {
  if (next === state) return;
  state = next;
  listeners.forEach((listener) => listener());
}

// Writing waits for the frame that shows the change. Timers stop in the background, so code there awaits `save`.
function commit(next) {
  publish(next);
  if (isSaveScheduled || !SECTIONS.some(isUnwritten)) return;
  isSaveScheduled = true;
  requestAnimationFrame(() => setTimeout(save));
}

/** Applies a rule to the latest state, settled before and after. Returns the rule's Refusal, if it made one. */
export function apply(rule, input) {
  const now = Date.now();
  const settled = settle(state, now);
  try {
    commit(settle(rule(settled, input, now), now));
    return null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    commit(settled);
    return error;
  }
}

/** Writes what has changed. Never rejects: a failure shows in `isUnsaved`, and is tried again. */
export function save() {
  isSaveScheduled = false;
  return inTurn(async () => {
    clearTimeout(retryTimer);
    const writes = await Promise.allSettled(
      SECTIONS.filter(isUnwritten).map(async (section) => {
        const value = state[section];
        await writeSection(section, value);
        onDisk[section] = value;
      }),
    );
    const isUnsaved = writes.some(({ status }) => status === 'rejected');
    if (isUnsaved) retryTimer = setTimeout(save, RETRY_MS);
    publish(patch(state, { isUnsaved }));
  });
}

function read(isWanted, options) {
  return inTurn(async () => {
    const sections = SECTIONS.filter(isWanted);
    const results = await Promise.all(sections.map((section) => readSection(section, options)));
    let next = state;
    sections.forEach((section, index) => {
      const result = results[index];
      next = adopt(next, section, result);
      // What was repaired is written back, so that the damage is reported once.
      onDisk[section] = result.isDamaged && result.value ? undefined : result.value;
    });
    commit(settle(next, Date.now()));
  });
}

/** Reads the sections that haven't been read yet. Repairs need a user to tell, so the background makes none. */
export const load = ({ mayRepair }) => read((section) => state.unread[section], { mayRepair });

/** Takes in what another browser tab wrote, rather than writing over it later. */
export const reload = () =>
  read((section) => !state.unread[section] && !isUnwritten(section), { mayRepair: false });
