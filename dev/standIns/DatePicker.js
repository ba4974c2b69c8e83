import { useRef } from 'react';
import BottomPanel from '../../src/components/BottomPanel.js';
import Button from '../../src/components/Button.js';
import ButtonRow from '../../src/components/ButtonRow.js';
import { parseLocalDateTime, toLocalDate, toLocalTime } from '../../src/domain/dates.js';

const INPUT_STYLE = { padding: 14, font: '18px DMSans-Regular' };

/** The `DatePicker` service, on the browser's date and time inputs. */
const DatePicker = ({
  mode,
  value,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const inputRef = useRef(null);
  const isTime = mode === 'time';

  const handleConfirm = () => {
    if (!inputRef.current.reportValidity()) return;
    const text = inputRef.current.value;
    onConfirm(isTime ? parseLocalDateTime(toLocalDate(value), text) : parseLocalDateTime(text));
  };

  return (
    <BottomPanel isOpen title={title} onClose={onCancel} testID='DatePicker'>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        data-testid='DatePickerInput'
        defaultValue={isTime ? toLocalTime(value) : toLocalDate(value)}
        max={maximumDate && toLocalDate(maximumDate)}
        style={INPUT_STYLE}
      />
      <ButtonRow>
        <Button variant='outlined' label={cancelLabel} onPress={onCancel} />
        <Button label={confirmLabel} onPress={handleConfirm} testID='DatePickerConfirm' />
      </ButtonRow>
    </BottomPanel>
  );
};

export default DatePicker;
