import type { Settings } from '../domain/settings';
import type { Database, SqlExecutor } from '../platform/database';
import { getSingleRow } from './rows';

export function selectSettings(executor: SqlExecutor): Promise<Settings> {
  return getSingleRow(
    executor,
    `SELECT reminder_hour AS reminderHour, auto_lock_seconds AS autoLockSeconds, appearance,
       sort_order AS sortOrder, notifications_requested_at AS notificationsRequestedAt
     FROM settings`,
  );
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const settings = { ...(await selectSettings(transaction)), ...changes };
    await transaction.runStatement(
      `UPDATE settings SET reminder_hour = ?, auto_lock_seconds = ?, appearance = ?,
         sort_order = ?, notifications_requested_at = ?`,
      [
        settings.reminderHour,
        settings.autoLockSeconds,
        settings.appearance,
        settings.sortOrder,
        settings.notificationsRequestedAt,
      ],
    );
  });
}

export function resetSettings(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('INSERT OR REPLACE INTO settings (id) VALUES (1)');
}
