import {Platform} from 'react-native';

import type {DatePickerProps} from '@/services/device';

import {DateDialog} from './DateDialog';
import {DateSheet} from './DateSheet';

export const DatePicker = (props: DatePickerProps) =>
  Platform.OS === 'android' ? <DateDialog {...props} /> : <DateSheet {...props} />;
