import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {onPlatform} from '../../test/phone/onPlatform';
import {DatePicker} from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const propsOf = () => ({
  title: 'Day',
  value: '2027-01-05',
  latest: '2027-01-08',
  onPick: jest.fn(),
  onClose: jest.fn(),
});

test("Android's dialog opens once, on the phone's own midnight, and closes with the component", () => {
  const {rerender, unmount} = render(<DatePicker {...propsOf()} />);
  const later = propsOf();
  rerender(<DatePicker {...later} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog).toMatchObject({value: new Date(2027, 0, 5), maximumDate: new Date(2027, 0, 8)});
  dialog.onValueChange({}, new Date(2026, 11, 31, 23, 59));
  expect(later.onPick).toHaveBeenCalledWith('2026-12-31');
  dialog.onDismiss();
  expect(later.onClose).toHaveBeenCalled();

  unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(1);
});

test("iOS's calendar gives its day only on Done", () => {
  jest.useFakeTimers();
  onPlatform('ios');
  const props = propsOf();
  render(<DatePicker {...props} />);
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 1, 0, 1)));
  expect(props.onPick).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  expect(props.onPick).toHaveBeenCalledWith('2027-01-01');
});
