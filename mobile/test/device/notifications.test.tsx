import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';

import { createNotifications } from '../../src/device/notifications';

// Only the library's native half is replaced. Its JavaScript runs, with its checks of our requests.
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener: () => undefined,
  removeListeners: () => undefined,
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const destination = { screen: 'worry', worryId: 'this' };

beforeAll(() => {
  // On iOS the library remarks that channels are Android's.
  jest.spyOn(console, 'debug').mockImplementation();
});

function appWasStartedByTapOn(content) {
  let response = { notification: { request: { content } } };
  emitter.getLastNotificationResponse = () => response;
  emitter.clearLastNotificationResponse = () => (response = null);
}

test.each([
  ['granted', { status: 'granted', canAskAgain: true }],
  ['askable', { status: 'undetermined', canAskAgain: true }],
  ['askable', { status: 'denied', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: false }],
])('permission is %s when the system says %j', async (permission, answer) => {
  permissions.getPermissionsAsync = async () => answer;

  expect(await createNotifications().permission()).toBe(permission);
});

test('a reminder is scheduled for one moment, under its own id', async () => {
  scheduler.scheduleNotificationAsync = jest.fn();

  await createNotifications().schedule({ id: 'id', at: 5000, message: 'Ready', destination });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'id',
    { body: 'Ready', data: destination, sound: true },
    { type: 'date', timestamp: 5000, channelId: 'reminders' },
  );
});

test.each([
  [{ data: destination }, destination],
  [{ dataString: JSON.stringify(destination) }, destination],
  [{ data: { screen: 'unknown' } }, { screen: 'home' }],
])('the tap that started the app, on %j, is heard once', (content, expected) => {
  const listener = jest.fn();
  const notifications = createNotifications();
  appWasStartedByTapOn(content);

  notifications.onTap(listener);
  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([[expected]]);
});
