import type {Day} from '@ayar/core/text/calendar';

export interface Network {
  /** Hears whether our server can be reached. Returns a function that stops listening. */
  onChange(listener: (reachable: boolean) => void): () => void;
}

export type DeviceFeature = 'camera' | 'notifications';

/** `askable`: the system may still show its prompt. `blocked`: only its settings can allow it. */
export type PermissionState = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Permissions {
  check(feature: DeviceFeature): Promise<PermissionState>;
  request(feature: DeviceFeature): Promise<PermissionState>;
  openSettings(feature: DeviceFeature): Promise<void>;
}

/** A camera view that fills its parent. `onCode` may fire many times a second for one code. */
export interface ScannerProps {
  onCode(text: string): void;
  onUnavailable(): void;
}

/** Shows the system's date picker for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: Day;
  latest: Day;
  onPick(day: Day): void;
  onClose(): void;
}
