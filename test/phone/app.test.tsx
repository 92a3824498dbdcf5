import './nativeStyles';

import {DARK, LIGHT} from '@ayar/core/palette';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, I18nManager, KeyboardAvoidingView, Modal, StyleSheet, useColorScheme} from 'react-native';

import {usePreferences} from '@/store/preferences';
import {useSession} from '@/store/session';

import {App} from '../../App';
import {createMemoryBackend} from '../memory/backend';
import {openShop, PASSWORD} from '../support/shop';
import {standInsOn} from './standIns';

// React Native loads its parts when they are first drawn, so with a cold cache the first test waits for Babel.
jest.setTimeout(300_000);

let shop;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  useColorScheme.mockReturnValue('light');
  for (const store of [useSession, usePreferences]) store.setState(store.getInitialState());
  const backend = createMemoryBackend();
  shop = await openShop({backend, createShop: backend.createShop});
  services = standInsOn(backend);
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const type = async (label, text) => fireEvent.changeText(await field(label), text);
const field = async label => (await screen.findAllByLabelText(label)).find(({type}) => type === 'TextInput');
const heading = name => screen.findByRole('heading', {name});
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const hostOf = element => element.find(({type}) => typeof type === 'string');

/** The value that a style has on `element` or on the nearest view around it. */
const around = (element, style) => StyleSheet.flatten(element.props.style)?.[style] ?? around(element.parent, style);

async function tap(name, role = 'button') {
  // An open sheet comes last, and is what a tap would reach.
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
  await settle();
}

async function signIn() {
  render(<App services={services} />);
  await type('Email', shop.owner.staff.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
}

test('the owner signs in, adds a client, and issues a receipt', async () => {
  await signIn();
  await tap('Add');
  await type('Name', 'Test Client');
  await tap('Save');
  await tap('Bring');
  await tap('mithqal', 'radio');
  await type('Quantity', '2');
  await tap('Preview');
  await tap('Confirm');

  expect(await heading('Receipt 1')).toBeVisible();
  const {items} = await shop.owner('listClients', {query: {}});
  expect(items).toMatchObject([{name: 'Test Client', balances: {G21: '10.000'}}]);
});

test('a language flips the running app, and stores its direction for the next launch', async () => {
  const stored = [jest.spyOn(I18nManager, 'allowRTL'), jest.spyOn(I18nManager, 'forceRTL')];
  render(<App services={services} />);

  for (const [language, name, direction] of [
    ['العربية', 'عيار', 'rtl'],
    ['English', 'Ayar', 'ltr'],
    ['کوردی', 'عەیار', 'rtl'],
  ]) {
    await tap(language, 'radio');
    expect(around(await heading(name), 'direction')).toBe(direction);
    // With right-to-left merely not forced, English would still turn around on an Arabic phone.
    for (const flag of stored) expect(flag).toHaveBeenLastCalledWith(direction === 'rtl');
  }
});

describe("Android's back button asks before dropping a draft", () => {
  async function askTwice() {
    await type('Quantity', '7');
    await pressBack();
    await tap('Keep editing');
    expect(await field('Quantity')).toHaveDisplayValue('7');
    await pressBack();
    await tap('Discard');
  }

  test('on the New Receipt tab', async () => {
    await signIn();
    await tap('New Receipt', 'tab');
    await askTwice();
    expect(await field('Quantity')).toHaveDisplayValue('');
  });

  test("from a client's page", async () => {
    await shop.addClient('Aram Karim');
    await signIn();
    await tap(/Aram Karim/);
    await tap('Bring');
    await askTwice();
    expect(await heading(/Aram Karim/)).toBeVisible();
  });
});

test('after a crash there is a way back, still signed in', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services.Scanner = () => {
    throw new Error('The camera broke');
  };
  await signIn();
  await tap(/Scan/);
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  logged.mockRestore();

  await tap('Back to the start');
  expect(await heading('Clients')).toBeVisible();
});

test('the alert that started the app opens its request after sign-in', async () => {
  const receipt = await shop.issue('bring', await shop.addClient(), '5 G21');
  const request = await shop.ask(await shop.hire('cashier'), receipt, '6 G21', 'The scale showed six');
  services.notifier.onOpen = handler => void handler(request.id);
  await signIn();
  expect(await screen.findByText(/The scale showed six/)).toBeVisible();
});

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('classes become native styles beside inline ones, in the %s look', async (scheme, colours) => {
  useColorScheme.mockReturnValue(scheme);
  await signIn();
  await tap('New Receipt', 'tab');
  const title = await heading('New Receipt');
  expect(title).toHaveStyle({fontFamily: 'Vazirmatn-Bold', fontSize: 24, lineHeight: 36, color: colours.ink});
  expect(around(title, 'backgroundColor')).toBe(colours.background);
  expect(await field('Quantity')).toHaveStyle({fontFamily: 'Vazirmatn-Bold', color: colours.ink});
  expect(await field('Quantity')).toHaveProp('textAlign', 'right');

  await tap(/^Asset/);
  const sheet = screen.UNSAFE_getByType(Modal);
  expect(hostOf(sheet.findByType(KeyboardAvoidingView))).toHaveStyle({
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
    paddingTop: 24,
  });
  expect(sheet.findByType('RCTScrollView').props.contentContainerStyle).toMatchObject({paddingLeft: 16, rowGap: 12});
});
