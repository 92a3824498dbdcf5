import {NativeModules} from 'react-native';

/** Stands in for a library's native half, so that its own JavaScript still runs. Call it before loading the library. */
export const nativeModule = (name: string, methods = {}) =>
  (NativeModules[name] = {getConstants: () => ({}), addListener() {}, removeListeners() {}, ...methods});
