import { View } from 'react-native';
import BottomPanel from './BottomPanel.js';
import OptionRow from './OptionRow.js';

/** A bottom panel with one choice among a few `options` (`{value, label, subtitle?}`). */
const OptionPanel = ({ isOpen, title, options, value, onChange, onClose }) => {
  const handleSelect = (option) => {
    onClose();
    onChange(option.value);
  };

  return (
    <BottomPanel isOpen={isOpen} title={title} onClose={onClose} isFullWidth>
      <View role='radiogroup' aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
    </BottomPanel>
  );
};

export default OptionPanel;
