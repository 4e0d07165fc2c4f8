import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  Notifier,
  NotifierPermission,
} from '../shared/application/ports/notifier';

const PERMISSIONS: Record<PermissionStatus, NotifierPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'unasked',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// On Android the library reads titles and bodies as HTML.
const asShown = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

/** Call as the app starts: the library wants its background handler before any event can come. */
export function createNotifier(): Notifier {
  let onPress: ((id: string) => void) | undefined;
  // A press that starts the app comes before anyone is there to handle it.
  let unhandledId: string | undefined;

  function report(id: string | undefined): void {
    if (id && onPress) {
      onPress(id);
    } else {
      unhandledId ??= id;
    }
  }

  async function hear({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      report(detail.notification?.id);
    }
  }

  notifee.onBackgroundEvent(hear);
  notifee.onForegroundEvent(hear);

  return {
    permission: async () => PERMISSIONS[(await checkNotifications()).status],
    askPermission: async () =>
      PERMISSIONS[(await requestNotifications(['alert', 'sound'])).status],
    openSettings: () => openSettings('notifications'),
    async show({ id, title, text, category }) {
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: category,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: asShown(title),
        body: asShown(text),
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },
    dismiss: id => notifee.cancelDisplayedNotification(id),
    onPress(handler) {
      const id = unhandledId;
      onPress = handler;
      unhandledId = undefined;
      report(id);
      return () => (onPress = undefined);
    },
  };
}
