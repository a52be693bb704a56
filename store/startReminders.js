import { i18n } from '../i18n/i18n';
import { assignNotificationIds } from '../services/reminders/assignNotificationIds';
import { rescheduleReminders } from '../services/reminders/rescheduleReminders';

const INPUT_COLLECTION_NAMES = ['subjects', 'exams', 'sessions', 'logs', 'timer'];
const INPUT_SETTING_NAMES = ['remindersOn', 'reminderMode', 'reminderTime'];

function haveInputsChanged(state, previousState) {
  return (
    INPUT_COLLECTION_NAMES.some((name) => state[name] !== previousState[name]) ||
    INPUT_SETTING_NAMES.some((name) => state.appSettings[name] !== previousState.appSettings[name])
  );
}

/**
 * Reschedules the reminders now, after each change to their inputs and on each return to the
 * foreground. A new run aborts the previous one, so only a run on the current data writes to
 * `store`. Returns the function that unsubscribes and aborts the latest run.
 */
export function startReminders(store, { notifier, system }) {
  const { enqueueReminderRun, applyNotificationPermissions, reportReminderFailure } =
    store.getState();
  let abortController = null;
  let isStoringIds = false;

  // Not through `commitChanges`, which would end the undo of the change that caused this run.
  function storeNotificationIds(reminders) {
    isStoringIds = true;
    store.setState((state) => {
      const sessions = assignNotificationIds(state.sessions, reminders);
      return sessions === state.sessions ? state : { sessions };
    });
    isStoringIds = false;
  }

  async function executeRun(signal) {
    if (signal.aborted) return;
    try {
      const options = { notifier, signal, now: new Date(), locale: system.getLocale(), t: i18n.t };
      const { permissions, reminders } = await rescheduleReminders(store.getState(), options);
      if (signal.aborted) return;
      storeNotificationIds(reminders);
      applyNotificationPermissions(permissions);
    } catch (error) {
      system.logError(error);
      if (!signal.aborted) reportReminderFailure('schedulingFailed');
    }
  }

  function requestRun() {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    enqueueReminderRun(() => executeRun(signal));
  }

  // A failure from before a restore or a deletion does not apply to the new data.
  store.setState({ reminderFailure: null });
  requestRun();
  const unsubscribeFromForeground = system.subscribeToForeground(requestRun);
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (!isStoringIds && haveInputsChanged(state, previousState)) requestRun();
  });

  return function stopReminders() {
    unsubscribeFromForeground();
    unsubscribeFromStore();
    abortController.abort();
  };
}
