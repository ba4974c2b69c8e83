import BottomPanel from './BottomPanel.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';

/** The panel around a date picker control that has no dialog of its own. */
const DatePickerPanel = ({ title, confirmLabel, cancelLabel, onConfirm, onCancel, children }) => (
  <BottomPanel isOpen title={title} onClose={onCancel} testID='DatePicker'>
    {children}
    <ButtonRow>
      <Button variant='outlined' label={cancelLabel} onPress={onCancel} />
      <Button label={confirmLabel} onPress={onConfirm} testID='DatePickerConfirm' />
    </ButtonRow>
  </BottomPanel>
);

export default DatePickerPanel;
