import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type { Notifier } from '../platform/device';
import { ignoreError } from './errors';

export const REMINDER_CHANNEL_ID = 'reminders';

/** The drawable that plugins/withNotificationIcon.ts installs. */
const SMALL_ICON_NAME = 'notification_icon';

/** Call it while the entry point is evaluated: Android delivers a press before React renders. */
export function createNotifier(): Notifier {
  const listeners = new Set<(id: string) => void>();
  const recordedPressKeys = new Set<string>();
  const undeliveredIds: string[] = [];

  function deliverPresses(): void {
    if (listeners.size === 0) return;
    for (const id of undeliveredIds.splice(0)) listeners.forEach((listener) => listener(id));
  }

  /** One press can arrive both as an event and as the initial notification. */
  function recordPress(notification: Notification | undefined): void {
    if (!notification?.id) return;
    const pressKey = `${notification.id}@${notification.data?.timestamp}`;
    if (recordedPressKeys.has(pressKey)) return;
    recordedPressKeys.add(pressKey);
    undeliveredIds.push(notification.id);
    deliverPresses();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) recordPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),

    async scheduleNotification({ id, title, body, timestamp }) {
      await notifee.createChannel({ id: REMINDER_CHANNEL_ID, name: 'Reminders' });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { timestamp: String(timestamp) },
          android: {
            channelId: REMINDER_CHANNEL_ID,
            smallIcon: SMALL_ICON_NAME,
            pressAction: { id: 'default' },
          },
        },
        // Android's default, WorkManager, needs no exact-alarm permission and survives a reboot.
        { type: TriggerType.TIMESTAMP, timestamp },
      );
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      deliverPresses();
      notifee
        .getInitialNotification()
        .then((launch) => recordPress(launch?.notification), ignoreError);
      return () => void listeners.delete(listener);
    },
  };
}
