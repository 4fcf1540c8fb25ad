import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Spinner',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("the system's picker starts on the field's day, and gives a day in the device's zone", () => {
  const onChange = jest.fn();
  render(<DateField label="Fecha" value="2005-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByText('1 mar 2005'));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getByType('Spinner').props;
  expect(picker.value).toEqual(new Date(2005, 2, 1));
  act(() => picker.onValueChange({}, new Date(2004, 11, 31, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Listo'));
  expect(onChange.mock.calls).toEqual([['2004-12-31']]);
});
