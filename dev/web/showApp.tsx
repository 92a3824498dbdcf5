import './browser.css';

import {directionOf, languageTag} from '@ayar/core/text/language';
import {useLayoutEffect} from 'react';
import {createRoot} from 'react-dom/client';

import type {Services} from '@/services';
import {useLanguage} from '@/store/preferences';

import {App} from '../../App';
import {haptics, notifier} from './standIns/alerts';
import {DatePicker} from './standIns/DatePicker';
import {network, permissions} from './standIns/device';
import {pdf, printer, shareSheet} from './standIns/documents';
import {Scanner} from './standIns/Scanner';
import {browserKeychain, browserStorage} from './standIns/storage';

function Page({services}: {services: Services}) {
  const language = useLanguage();
  // I18nManager does nothing in a browser.
  useLayoutEffect(
    () => void Object.assign(document.documentElement, {lang: languageTag(language), dir: directionOf(language)}),
    [language],
  );
  return <App services={services} />;
}

/** Starts the app with browser stand-ins for the phone's features. Each `phone` has storage of its own. */
export function showApp(phone: string, server: Pick<Services, 'backend' | 'pushChannelFor' | 'files'>): void {
  const standIns = {network, permissions, notifier, haptics, pdf, printer, shareSheet, Scanner, DatePicker};
  const services = {...server, ...standIns, storage: browserStorage(phone), keychain: browserKeychain(phone)};
  createRoot(document.body.appendChild(document.createElement('main'))).render(<Page services={services} />);
}
