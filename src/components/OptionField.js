import { useState } from 'react';
import OptionPanel from './OptionPanel.js';
import SelectField from './SelectField.js';

/** A `SelectField` that opens an `OptionPanel`. */
const OptionField = ({ options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionPanel
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default OptionField;
