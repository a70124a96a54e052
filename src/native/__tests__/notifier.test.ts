import notifee, { EventType, TriggerType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNotifier } from '../notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = { id: 'kit', data: { timestamp: '1000' } };

function emitEvent(register, type, notification = NOTIFICATION) {
  register.mock.lastCall[0]({ type, detail: { notification } });
}

let notifier;
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifier = createNotifier();
});

test('schedules an inexact notification on a channel that it creates', async () => {
  await notifier.scheduleNotification({ id: 'kit', title: 'Title', body: 'Body', timestamp: 1000 });
  const [{ id: channelId }] = notifee.createChannel.mock.lastCall;
  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      ...NOTIFICATION,
      title: 'Title',
      body: 'Body',
      android: { channelId, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    },
    { type: TriggerType.TIMESTAMP, timestamp: 1000 },
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', (name) => {
  notifier.subscribeToPresses(listener);
  emitEvent(notifee[name], EventType.PRESS);
  expect(listener.mock.calls).toEqual([['kit']]);
});

test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', (typeName) => {
  notifier.subscribeToPresses(listener);
  emitEvent(notifee.onForegroundEvent, EventType[typeName]);
  expect(listener).not.toHaveBeenCalled();
});

test('queues a press while nothing is subscribed', () => {
  const removedListener = jest.fn();
  notifier.subscribeToPresses(removedListener)();
  emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
  notifier.subscribeToPresses(listener);
  expect(listener.mock.calls).toEqual([['kit']]);
  expect(removedListener).not.toHaveBeenCalled();
});

test('reports a later notification that reuses an ID', () => {
  notifier.subscribeToPresses(listener);
  emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  emitEvent(notifee.onForegroundEvent, EventType.PRESS, { id: 'kit', data: { timestamp: '2000' } });
  expect(listener).toHaveBeenCalledTimes(2);
});

describe('the press that launched the app', () => {
  beforeEach(async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    notifier.subscribeToPresses(listener);
    await flushPromises();
  });

  test('is reported', () => {
    expect(listener.mock.calls).toEqual([['kit']]);
  });

  test('is not reported again when it also arrives as an event', () => {
    emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
