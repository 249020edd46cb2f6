import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const props = {
  mode: 'date',
  value: 1000,
  maxValue: 9000,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function getNativeProps() {
  return (isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createElement(DeviceDateTimePicker, props));
});

it('opens at the value and offers no later date than maxValue', () => {
  expect(getNativeProps()).toMatchObject({ value: new Date(1000), maximumDate: new Date(9000) });
});

it('reports a choice in epoch milliseconds', () => {
  getNativeProps().onValueChange({ nativeEvent: { timestamp: 5000 } }, new Date(5000));

  expect(props.onChange).toHaveBeenCalledWith(5000);
});

if (isAndroid) {
  it('reports that the dialog was dismissed', () => {
    getNativeProps().onDismiss();

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reset the open dialog when the form renders again', () => {
    screen.rerender(createElement(DeviceDateTimePicker, { ...props, value: 2000 }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
