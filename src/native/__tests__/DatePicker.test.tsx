import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '../DatePicker';
import { describeOn } from './support/platforms';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_DATE = new Date(2030, 2, 31, 12);
const SELECTED_DATE = new Date(2032, 1, 29, 23, 59);
const props = {
  value: '2030-03-31',
  colorScheme: 'light',
  accentColor: 'blue',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePicker {...props} />);
});

describeOn('ios', () => {
  test('shows the value at local noon', () => {
    expect(screen.root.props.value).toEqual(INITIAL_DATE);
  });

  test('reports the initial day when it opens', () => {
    expect(props.onChange.mock.calls).toEqual([['2030-03-31']]);
  });

  test('reports the local day and stays open', () => {
    fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);
    expect(props.onChange).toHaveBeenCalledWith('2032-02-29');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the dialog once, however often the parent renders', () => {
    screen.rerender(<DatePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(getDialog().value).toEqual(INITIAL_DATE);
  });

  test('reports the local day and closes', () => {
    getDialog().onValueChange({}, SELECTED_DATE);
    expect(props.onChange).toHaveBeenCalledWith('2032-02-29');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    getDialog()[callbackName]();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when unmounted', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
