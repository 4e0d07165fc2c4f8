import type {
  Notifier,
  NotifierPermission,
} from '../../src/shared/application/ports/notifier';

const PERMISSIONS: Record<NotificationPermission, NotifierPermission> = {
  granted: 'granted',
  default: 'unasked',
  denied: 'blocked',
};

// Browsers on phones show notifications only for a service worker.
const isAvailable = (): boolean =>
  'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export function createNotifier(): Notifier {
  const showing = new Map<string, Notification>();
  const handlers = new Set<(id: string) => void>();
  return {
    permission: async () =>
      isAvailable() ? PERMISSIONS[Notification.permission] : 'unavailable',
    askPermission: async () =>
      PERMISSIONS[await Notification.requestPermission()],
    async show({ id, title, text }) {
      // The tag also makes one notification of those that several open tabs show.
      const notification = new Notification(title, {
        body: text,
        tag: id,
        icon: `${import.meta.env.BASE_URL}icon-192.png`,
      });
      notification.onclick = () => {
        window.focus();
        notification.close();
        handlers.forEach(handler => handler(id));
      };
      showing.set(id, notification);
    },
    async dismiss(id) {
      showing.get(id)?.close();
      showing.delete(id);
    },
    onPress(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
