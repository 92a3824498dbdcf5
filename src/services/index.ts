import {type ComponentType, createContext, useContext} from 'react';

import type {Backend} from '@/api/backend';

import type {Haptics, Notifier, PushChannel} from './alerts';
import type {DatePickerProps, Network, Permissions, ScannerProps} from './device';
import type {Files, PdfMaker, Printer, ShareSheet} from './documents';
import type {Keychain, Storage} from './storage';

/** Everything that the app needs from outside itself. An entry point builds these and hands them to `<App>`. */
export interface Services {
  backend: Backend;
  pushChannelFor(sessionToken: string): PushChannel;
  storage: Storage;
  keychain: Keychain;
  network: Network;
  permissions: Permissions;
  notifier: Notifier;
  haptics: Haptics;
  files: Files;
  pdf: PdfMaker;
  printer: Printer;
  shareSheet: ShareSheet;
  Scanner: ComponentType<ScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}
