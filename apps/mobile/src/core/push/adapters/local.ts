import noop from 'lodash/noop';
import type {PushAdapter, PushMessage, PushPermission} from '../types';

const PERMISSIONS = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
} as const;

const shown = new Map<string, Notification>();
let onTap: (message: PushMessage) => void = noop;

async function checkPermission(): Promise<PushPermission> {
  return 'Notification' in window
    ? PERMISSIONS[Notification.permission]
    : 'denied';
}

async function withdrawAllBut(collapseIds: string[]): Promise<void> {
  for (const [collapseId, notification] of shown) {
    if (!collapseIds.includes(collapseId)) {
      notification.close();
      shown.delete(collapseId);
    }
  }
}

/** The browser build: the browser's own notifications, for as long as the tab is open. */
export const localAdapter: PushAdapter = {
  checkPermission,
  requestPermission: async () =>
    PERMISSIONS[await Notification.requestPermission()],
  getToken: async () => null,
  openSystemSettings: null,
  listen(listener) {
    onTap = listener;
    return () => (onTap = noop);
  },
  setDelivery: async () => {},
  async raise(alert) {
    if ((await checkPermission()) === 'granted') {
      const {title, body, silent, collapseId: tag} = alert;
      const notification = new Notification(title, {body, silent, tag});
      notification.onclick = () => {
        window.focus();
        onTap({alert, tapped: true});
      };
      shown.set(tag, notification);
    }
  },
  withdrawAllBut,
  forgetAccount: () => withdrawAllBut([]),
};
