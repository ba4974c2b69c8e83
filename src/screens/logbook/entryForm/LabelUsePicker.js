import { useState } from 'react';
import { Keyboard } from 'react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Chip from '../../../components/Chip.js';
import LabelUseSheet from '../../../components/LabelUseSheet.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** Offers the label's `uses` in a sheet. Renders nothing when none is left to choose. */
const LabelUsePicker = ({ uses, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (uses.every(({ id }) => id === selectedId)) return null;

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <Chip
        icon={ListChecks}
        label={t('logbook_label_uses_offer', { count: uses.length })}
        onPress={handleOpen}
        testID='LabelUsesButton'
      />
      <LabelUseSheet
        isOpen={isOpen}
        uses={uses}
        selectedId={selectedId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default LabelUsePicker;
