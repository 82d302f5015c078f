import {
  type Destination,
  destinationSchema,
  NOTIFICATION_CHANNEL,
  type Reminder,
} from '@predictions/core';
import * as Expo from 'expo-notifications';

const EXPO_API = 'https://exp.host/--/api/v2/';

/** Once it is "denied", only the system's settings can change it. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface Notifications {
  permission(): Promise<Permission>;
  /** Shows the system's question, unless the system has stopped asking. */
  askPermission(): Promise<Permission>;
  scheduledIds(): Promise<string[]>;
  /** Replaces one with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Those that are on show in the notification centre. */
  delivered(): Promise<{ id: string; destination: Destination }[]>;
  dismiss(id: string): Promise<void>;
  /** Tells of each tap once, starting with one that came before. Returns how to stop listening. */
  onTap(listener: (destination: Destination) => void): () => void;
  /** Registers this phone with Expo's push service, over the network. */
  pushToken(): Promise<string>;
  /** Has Apple or Google stop delivering pushes to this phone. */
  dropPushToken(): Promise<void>;
}

export function createNotifications(): Notifications {
  // Without a handler, one that arrives while the app is open is never shown.
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    async permission() {
      await createChannel();
      return permissionOf(await Expo.getPermissionsAsync());
    },
    async askPermission() {
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return permissionOf(await Expo.requestPermissionsAsync({ ios }));
    },
    async scheduledIds() {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule({ id, at, message, destination }) {
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: { body: message, data: destination, sound: true },
        trigger: {
          type: Expo.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: NOTIFICATION_CHANNEL,
        },
      });
    },
    cancel: Expo.cancelScheduledNotificationAsync,
    async delivered() {
      const shown = await Expo.getPresentedNotificationsAsync();
      return shown.map((each) => ({
        id: each.request.identifier,
        destination: destinationOf(each),
      }));
    },
    dismiss: Expo.dismissNotificationAsync,
    onTap,
    // Unless it is given the address, the library registers again at every launch, signed in or not.
    pushToken: async () => (await Expo.getExpoPushTokenAsync({ baseUrl: EXPO_API })).data,
    dropPushToken: Expo.unregisterForNotificationsAsync,
  };
}

/** Android asks for permission only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Expo.setNotificationChannelAsync(NOTIFICATION_CHANNEL, {
    name: 'Reminders',
    importance: Expo.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

function permissionOf({ status, canAskAgain }: Expo.NotificationPermissionsStatus): Permission {
  if (status === Expo.PermissionStatus.GRANTED) return 'granted';

  // Android's status is "denied" before it has ever asked.
  return canAskAgain ? 'askable' : 'denied';
}

function onTap(listener: (destination: Destination) => void): () => void {
  function handle({ notification }: Expo.NotificationResponse): void {
    Expo.clearLastNotificationResponse();
    listener(destinationOf(notification));
  }

  const subscription = Expo.addNotificationResponseReceivedListener(handle);
  const earlier = Expo.getLastNotificationResponse();
  if (earlier) handle(earlier);

  return () => subscription.remove();
}

function destinationOf({ request }: Expo.Notification): Destination {
  return destinationSchema.safeParse(request.content.data).data ?? { screen: 'home' };
}
