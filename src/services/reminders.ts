import { Mutex } from 'async-mutex';

import { selectReminderDates } from '../db/documents';
import { selectLatestKits } from '../db/kitRecords';
import { selectSettings, updateSettings } from '../db/settings';
import { deriveReminders } from '../domain/reminders';
import type { Platform } from '../platform';
import { toCalendarDate } from '../utils/dates';

const scheduleMutex = new Mutex();

/** Makes the scheduled notifications equal to those that the database implies. */
export function scheduleReminders({
  clock,
  database,
  notifier,
  permissions,
}: Platform): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    const now = clock.getNow();
    const { reminderHour, notificationsRequestedAt } = await selectSettings(database);
    const documents = await selectReminderDates(database, toCalendarDate(now));
    const reminders = deriveReminders(
      { documents, kits: await selectLatestKits(database), reminderHour },
      now,
    );

    if (reminders.length > 0 && notificationsRequestedAt === null) {
      await permissions.requestPermission('notifications');
      await updateSettings(database, { notificationsRequestedAt: now.toISOString() });
    }

    const scheduledIds = await notifier.listScheduledIds();
    for (const id of scheduledIds) {
      if (!reminders.some((reminder) => reminder.id === id)) await notifier.cancelNotification(id);
    }
    for (const reminder of reminders) {
      // The permission prompt can stay open past a reminder's time.
      const isFuture = reminder.timestamp > clock.getNow().getTime();
      if (isFuture && !scheduledIds.includes(reminder.id))
        await notifier.scheduleNotification(reminder);
    }
  });
}
