import { toDateString } from '../../utils/dates';
import { createFormatter } from '../formatting/createFormatter';
import { listReminders } from './listReminders';

/**
 * Replaces the pending notifications of `notifier` with the reminders of `data`: none while
 * reminders are off or not allowed. Resolves to `{ permissions, reminders }`. Once `signal` is
 * aborted it schedules nothing more, and the result must be discarded.
 */
export async function rescheduleReminders(data, { notifier, signal, now, locale, t }) {
  const permissions = await notifier.getPermissions();
  await notifier.cancelAll();
  if (!data.appSettings.remindersOn || !permissions.canNotify)
    return { permissions, reminders: [] };

  const formatter = createFormatter({ t, locale, today: toDateString(now) });
  const reminders = listReminders(data, { now, maxCount: notifier.maxPendingCount, t, formatter });
  for (const { id, title, body, fireAt, url } of reminders) {
    if (signal.aborted) break;
    await notifier.schedule({ id, title, body, fireAt, url });
  }
  return { permissions, reminders };
}
