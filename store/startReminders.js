import { i18n } from '../i18n/i18n';
import { assignNotificationIds } from '../services/reminders/assignNotificationIds';
import { listReminders } from '../services/reminders/listReminders';
import { createContentContext } from '../services/reminders/reminderContent';
import { synchronizeReminders } from '../services/reminders/synchronizeReminders';
import { toDateString } from '../utils/dates';
import { selectTopicLookup } from './selectTopicLookup';

const INPUT_STATE_NAMES = [
  'subjects',
  'exams',
  'topics',
  'sessions',
  'logs',
  'timer',
  'sessionBreak',
  'latestTimerEventId',
];
const INPUT_SETTING_NAMES = ['remindersOn', 'reminderMode', 'reminderTime'];
export const RETRY_DELAYS_MS = [500, 2000];

function haveInputsChanged(state, previousState) {
  return (
    INPUT_STATE_NAMES.some((name) => state[name] !== previousState[name]) ||
    INPUT_SETTING_NAMES.some((name) => state.appSettings[name] !== previousState.appSettings[name])
  );
}

/**
 * Synchronizes reminders, exam eves and timer alerts now, after each change to their inputs and on
 * each return to the foreground. A new run aborts the previous one, so only a run on the current
 * data writes to `store`. Returns the function that unsubscribes and aborts the latest run.
 */
export function startReminders(store, { notifier, system }) {
  const { enqueueReminderRun, applyNotificationPermissions, reportReminderFailure } =
    store.getState();
  let abortController = null;
  let retryTimeoutId = null;
  let isStoringIds = false;

  // Synchronous, so that the ids share the write of the change that caused them. It bypasses the
  // commit functions, whose size limit must not refuse the ids of a change that it has accepted.
  function storeNotificationIds({ upcoming }) {
    const state = store.getState();
    const sessions = assignNotificationIds(state.sessions, upcoming);
    if (sessions === state.sessions) return;
    isStoringIds = true;
    store.setState({ sessions });
    isStoringIds = false;
  }

  function createContext() {
    return createContentContext(store.getState(), {
      today: toDateString(new Date()),
      locale: system.getLocale(),
      t: i18n.t,
      getTopicLookup: selectTopicLookup,
    });
  }

  function handleFailure(retryCount) {
    if (retryCount === RETRY_DELAYS_MS.length) reportReminderFailure('schedulingFailed');
    else retryTimeoutId = setTimeout(() => requestRun(retryCount + 1), RETRY_DELAYS_MS[retryCount]);
  }

  async function executeRun(reminders, signal, retryCount) {
    if (signal.aborted) return;
    try {
      const permissions = await synchronizeReminders(reminders, {
        notifier,
        createContext,
        signal,
        onLateChange: () => requestRun(),
      });
      if (!signal.aborted) applyNotificationPermissions(permissions);
    } catch (error) {
      system.logError(error);
      if (!signal.aborted) handleFailure(retryCount);
    }
  }

  function abortRun() {
    abortController?.abort();
    clearTimeout(retryTimeoutId);
  }

  function requestRun(retryCount = 0) {
    abortRun();
    abortController = new AbortController();
    const { signal } = abortController;
    const reminders = listReminders(store.getState(), {
      now: new Date(),
      maxCount: notifier.maxPendingCount,
    });
    storeNotificationIds(reminders);
    enqueueReminderRun(() => executeRun(reminders, signal, retryCount));
  }

  // A failure from before a restore or a deletion does not apply to the new data.
  store.setState({ reminderFailure: null });
  requestRun();
  const unsubscribeFromForeground = system.subscribeToForeground(() => requestRun());
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (!isStoringIds && haveInputsChanged(state, previousState)) requestRun();
  });

  return function stopReminders() {
    unsubscribeFromForeground();
    unsubscribeFromStore();
    abortRun();
  };
}
