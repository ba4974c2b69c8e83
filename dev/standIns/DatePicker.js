import { useRef } from 'react';
import DatePickerPanel from '../../src/components/DatePickerPanel.js';
import { parseLocalDateTime, toLocalDate, toLocalTime } from '../../src/domain/dates.js';

const INPUT_STYLE = { padding: 14, font: '18px DMSans-Regular' };

/** The `DatePicker` service, on the browser's date and time inputs. */
const DatePicker = ({ mode, value, maximumDate, onConfirm, ...panelProps }) => {
  const inputRef = useRef(null);
  const isTime = mode === 'time';

  const handleConfirm = () => {
    if (!inputRef.current.reportValidity()) return;
    const text = inputRef.current.value;
    onConfirm(isTime ? parseLocalDateTime(toLocalDate(value), text) : parseLocalDateTime(text));
  };

  return (
    <DatePickerPanel {...panelProps} onConfirm={handleConfirm}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={panelProps.title}
        data-testid='DatePickerInput'
        defaultValue={isTime ? toLocalTime(value) : toLocalDate(value)}
        max={maximumDate && toLocalDate(maximumDate)}
        style={INPUT_STYLE}
      />
    </DatePickerPanel>
  );
};

export default DatePicker;
