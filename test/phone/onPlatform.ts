import {Platform} from 'react-native';

const {OS} = Platform;
afterEach(() => void (Platform.OS = OS));

/** Runs the rest of this test as another system. */
export const onPlatform = (system: 'android' | 'ios') => void (Platform.OS = system);
