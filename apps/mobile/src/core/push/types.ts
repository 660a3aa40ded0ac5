import type {
  NotificationKind,
  PushAlert,
  PushPrefsChange,
  PushSettings,
} from '@gma/contract';

export type PushPermission = 'granted' | 'denied' | 'unasked';

/** An alert that reached the open app, or that the player tapped outside it. */
export interface PushMessage {
  alert: PushAlert;
  tapped: boolean;
}

type Unsubscribe = () => void;

/** What differs between iOS, Android and a browser. */
export interface PushAdapter {
  checkPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null where the backend cannot push, and the app has to look. */
  getToken(): Promise<string | null>;
  /** Null in a browser, whose settings no page may open. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Includes the tap that started the app. */
  listen(listener: (message: PushMessage) => void): Unsubscribe;
  /** Has alerts reach the closed app, or stop reaching it. */
  setDelivery(isOn: boolean): Promise<void>;
  /** Shows an alert outside the app, unless the system does so itself. */
  raise(alert: PushAlert): Promise<void>;
  /** Takes every alert off the lock screen but these bursts'. */
  withdrawAllBut(collapseIds: string[]): Promise<void>;
  /** Leaves nothing of the account, even if the backend cannot be told. */
  forgetAccount(): Promise<void>;
}

export interface PushService extends Omit<PushAdapter, 'listen' | 'raise'> {
  /** Hears of each alert once, however many channels bring it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  setPrefs(change: PushPrefsChange): Promise<PushSettings>;
  /** Passes on alerts from the socket: to `onMessage` while the app is in view, else to the system, or without permission to `onMessage` on return. */
  receive(alerts: PushAlert[]): Promise<void>;
  /** For alerts that the player has learnt of in another way. */
  skip(alerts: PushAlert[]): Promise<void>;
  /** Local mode only. */
  fireTest(kind: NotificationKind): Promise<void>;
}
