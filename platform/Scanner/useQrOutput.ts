import {type CameraOutput, isScannedCode, type ScannedObjectType, useObjectOutput} from 'react-native-vision-camera';

/** A new array on each render would make a new output. */
const TYPES: ScannedObjectType[] = ['qr'];

/** On iOS the system reads the codes. Android has a file of its own. */
export function useQrOutput(onCode: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const {value} of objects.filter(isScannedCode)) if (value) onCode(value);
    },
  });
}
