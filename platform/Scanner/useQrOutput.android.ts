import type {CameraOutput} from 'react-native-vision-camera';
import {type TargetBarcodeFormat, useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

/** A new array on each render would make a new output. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** ML Kit reads the codes. It is not linked on iOS, where importing it would throw. */
export function useQrOutput(onCode: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      for (const {rawValue} of codes) if (rawValue) onCode(rawValue);
    },
    // One frame could not be read, and the next is on its way.
    onError: () => undefined,
  });
}
