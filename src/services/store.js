// The one store, shared by the screens and the background task.
import { adopt } from '../checklists/loading';
import { Refusal } from '../checklists/refusal';
import { settle } from '../checklists/settle';
import { INITIAL_STATE } from '../checklists/state';
import { SECTIONS } from '../checklists/storedFormat';
import { afterFrame, createQueue } from '../utils/async';
import { patch } from '../utils/immutable';
import { readSection, writeSection } from './storage';

const RETRY_MS = 2000;

const listeners = new Set();
const inTurn = createQueue();
const onDisk = {};
let state = INITIAL_STATE;
let isSaveScheduled = false;
let retryTimer;
let beforeTick = null;

export const getState = () => state;

/** The state, but from before a tick until that has been drawn. What reads this doesn't delay the tick's frame. */
export const getTrailingState = () => beforeTick ?? state;

export function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const contentOf = (section) => ({ value: state[section], losses: state.losses[section] });

function isUnwritten(section) {
  const { value, losses } = contentOf(section);
  if (state.unread[section] || value === null) return false;
  return value !== onDisk[section]?.value || losses !== onDisk[section].losses;
}

const tellListeners = () => listeners.forEach((listener) => listener());

function stopTrailing() {
  beforeTick = null;
  tellListeners();
}

function publish(next, isTick) {
  if (next === state) return;
  if (isTick && !beforeTick) afterFrame(stopTrailing);
  beforeTick = isTick ? (beforeTick ?? state) : null;
  state = next;
  tellListeners();
}

// Writing waits for the frame that shows the change. Timers stop in the background, so code there awaits `save`.
function commit(next, isTick) {
  publish(next, isTick);
  if (isSaveScheduled || !SECTIONS.some(isUnwritten)) return;
  isSaveScheduled = true;
  afterFrame(save);
}

/** Applies a rule to the latest state, settled before and after. Returns the rule's Refusal, if it made one. */
export function apply(rule, input, { isTick = false } = {}) {
  const now = Date.now();
  const settled = settle(state, now);
  try {
    commit(settle(rule(settled, input, now), now), isTick);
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
        const content = contentOf(section);
        await writeSection(section, content);
        onDisk[section] = content;
      }),
    );
    const isUnsaved = writes.some(({ status }) => status === 'rejected');
    if (isUnsaved) retryTimer = setTimeout(save, RETRY_MS);
    publish(patch(state, { isUnsaved }));
  });
}

function read(isWanted) {
  return inTurn(async () => {
    const sections = SECTIONS.filter(isWanted);
    const results = await Promise.all(sections.map(readSection));
    let next = state;
    sections.forEach((section, index) => {
      const result = results[index];
      next = adopt(next, section, result);
      // What was repaired is written back, so that the damage is counted once.
      onDisk[section] = result.isDamaged ? undefined : result;
    });
    commit(settle(next, Date.now()));
  });
}

/** Reads the sections that haven't been read yet. */
export const load = () => read((section) => state.unread[section]);

/** Takes in what another browser tab wrote, rather than writing over it later. */
export const reload = () => read((section) => !state.unread[section] && !isUnwritten(section));
