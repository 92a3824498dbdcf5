import {act, render, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Camera} from 'react-native-vision-camera';

import {Scanner} from '.';
import {useQrOutput as useIosOutput} from './useQrOutput.ts';

// Each output is its own options, through which a test hands in what the camera saw.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({useBarcodeScannerOutput: options => options}));

const camera = () => Camera.mock.lastCall[0];

function showScanner() {
  const props = {onCode: jest.fn(), onUnavailable: jest.fn()};
  AppState.currentState = 'active';
  render(<Scanner {...props} />);
  return props;
}

test('Android passes on each code that has text', () => {
  const {onCode} = showScanner();
  camera().outputs[0].onBarcodeScanned([{rawValue: undefined}, {rawValue: 'code'}]);
  expect(onCode.mock.calls).toEqual([['code']]);
});

test('iOS passes on each code that has text', () => {
  const onCode = jest.fn();
  const {result} = renderHook(() => useIosOutput(onCode));
  result.current.onObjectsScanned([{type: 'face'}, {value: undefined}, {value: 'code'}]);
  expect(onCode.mock.calls).toEqual([['code']]);
});

test('a failed camera ends the scan, and one bad frame does not', () => {
  const {onUnavailable} = showScanner();
  camera().outputs[0].onError(new Error('Bad frame'));
  expect(onUnavailable).not.toHaveBeenCalled();
  camera().onError(new Error('No back camera'));
  expect(onUnavailable).toHaveBeenCalled();
});

test('the camera is off while the app is in the background', () => {
  showScanner();
  expect(camera().isActive).toBe(true);
  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(camera().isActive).toBe(false);
});
