import type {PushMessage} from '@ayar/core/api/events';

export interface PushChannel {
  register(deviceToken: string): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

export interface Alert {
  /** The request that a tap opens. A later alert about the same request replaces this one. */
  correctionId?: string;
  title: string;
  body: string;
  sound: boolean;
  vibration: boolean;
  /** What the system's settings call this kind of alert. */
  channelName: string;
}

export interface Notifier {
  show(alert: Alert): Promise<void>;
  /** Hears taps on alerts, including the one that opened the app. Returns a function that stops listening. */
  onOpen(handler: (correctionId: string) => void): () => void;
  /** Keeps the app connected while it is in the background. Absent where the system does not allow it. */
  background?: {
    start(status: Pick<Alert, 'title' | 'body' | 'channelName'>): Promise<void>;
    stop(): Promise<void>;
  };
}

export interface Haptics {
  /** Something was saved. */
  tick(): void;
  /** Something needs attention. */
  buzz(): void;
}
