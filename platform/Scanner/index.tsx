import {useSyncExternalStore} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';

import type {ScannerProps} from '@/services/device';

import {useQrOutput} from './useQrOutput';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function Scanner({onCode, onUnavailable}: ScannerProps) {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return (
    <Camera
      // Asked for by position, a missing camera is reported through onError. Passing interruptions are not.
      device="back"
      onError={onUnavailable}
      isActive={inFront}
      outputs={[useQrOutput(onCode)]}
      // A QR code reads either way up, so the motion sensor can stay off.
      orientationSource="interface"
      // Android's faster preview ignores its parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
