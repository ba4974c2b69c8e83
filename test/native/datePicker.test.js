import { Button, NativeModules, View } from 'react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createDatePicker } from '../../src/platform/datePicker.js';
import { IS_IOS } from './doubles/device.js';

const INITIAL_DATE = new Date(2027, 0, 13, 8, 0);
const SELECTED_DATE = new Date(2027, 0, 11, 21, 30);
const DIALOG_MODULES = { date: NativeModules.RNCDatePicker, time: NativeModules.RNCTimePicker };

const Panel = ({ children, onConfirm, onCancel }) => (
  <View>
    {children}
    <Button title='confirm' onPress={onConfirm} />
    <Button title='cancel' onPress={onCancel} />
  </View>
);

const DatePicker = createDatePicker(Panel);

/** Opens the picker, selects `SELECTED_DATE` and presses the `confirm` or `cancel` button. */
const operatePicker = (mode, buttonName) => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const timestamp = SELECTED_DATE.getTime();
  const action = buttonName === 'confirm' ? `${mode}SetAction` : 'dismissedAction';
  DIALOG_MODULES[mode].open.mockResolvedValue({ action, timestamp });

  render(<DatePicker mode={mode} value={INITIAL_DATE} {...callbacks} />);
  if (IS_IOS) {
    fireEvent(screen.getByTestId('DatePickerInput'), 'change', { nativeEvent: { timestamp } });
    fireEvent.press(screen.getByRole('button', { name: new RegExp(buttonName, 'i') }));
  }
  return callbacks;
};

describe.each(['date', 'time'])('the %s picker', (mode) => {
  test('confirms the selected value', async () => {
    const { onConfirm } = operatePicker(mode, 'confirm');
    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE));
  });

  test('discards the selected value when cancelled', async () => {
    const { onConfirm, onCancel } = operatePicker(mode, 'cancel');
    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
