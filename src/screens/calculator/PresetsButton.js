import { useState } from 'react';
import { Keyboard } from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import BottomPanel from '../../components/BottomPanel.js';
import Button from '../../components/Button.js';
import Confirmation from '../../components/Confirmation.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import { showToast } from '../../components/ToastHost.js';
import { isPresetConflicting } from '../../domain/dose/presets.js';
import { areUnitsCompatible } from '../../domain/dose/units.js';
import { useDeletePreset } from '../../hooks/calculator/usePresets.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import PresetList from './PresetList.js';

/** The header button that opens the saved presets, to load or delete one. */
const PresetsButton = ({ calculator }) => {
  const { t } = useTranslation();
  const { mutate: deletePreset } = useDeletePreset();
  const [isOpen, setIsOpen] = useState(false);
  const [conflictingPreset, setConflictingPreset] = useState(null);
  const [presetToDelete, setPresetToDelete] = useState(null);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleClose = () => {
    setIsOpen(false);
    setConflictingPreset(null);
    setPresetToDelete(null);
  };

  const handleSelect = (preset) => {
    if (isPresetConflicting(preset, calculator.selection)) {
      setConflictingPreset(preset);
      return;
    }
    handleClose();
    calculator.loadPreset(preset);
  };

  const handleDeleteAnswer = (isConfirmed) => {
    if (!isConfirmed) {
      setPresetToDelete(null);
      return;
    }
    handleClose();
    deletePreset(presetToDelete.id, { onSuccess: () => showToast({ title: t('preset_deleted') }) });
  };

  const renderContent = () => {
    // Not `useConfirm`: iOS can refuse to present a modal while it dismisses another.
    if (presetToDelete) {
      return (
        <Confirmation
          icon={Trash}
          title={t('preset_delete_title')}
          message={presetToDelete.name}
          confirmLabel={t('delete')}
          onAnswer={handleDeleteAnswer}
        />
      );
    }
    if (conflictingPreset) {
      return (
        <PresetConflict preset={conflictingPreset} calculator={calculator} onClose={handleClose} />
      );
    }
    return <PresetList onSelect={handleSelect} onDelete={setPresetToDelete} />;
  };

  return (
    <>
      <IconButton
        icon={Bookmark}
        label={t('preset_list')}
        onPress={handleOpen}
        testID='PresetsButton'
      />
      <BottomPanel
        isOpen={isOpen}
        isFullWidth
        title={conflictingPreset?.name ?? t('preset_list')}
        onClose={handleClose}
        testID='PresetsPanel'
      >
        {renderContent()}
      </BottomPanel>
    </>
  );
};

const getConflictKey = (preset, selection) => {
  if (!preset.productId) return 'preset_conflict_no_product';
  return preset.productId === selection.productId
    ? 'preset_conflict_use'
    : 'preset_conflict_product';
};

const PresetConflict = ({ preset, calculator, onClose }) => {
  const { form, selection, loadPreset, loadPresetWithoutDose } = calculator;
  const { t } = useTranslation();
  const canKeepDose = areUnitsCompatible(form.getValues('doseUnit'), preset.treatedUnit);
  const productNames = { saved: preset.tradeName, current: selection.tradeName };

  const handleChoice = (applyPreset) => {
    onClose();
    applyPreset(preset);
  };

  return (
    <EmptyState
      message={t(getConflictKey(preset, selection), productNames)}
      testID='PresetConflict'
    >
      {canKeepDose && (
        <Button label={t('preset_keep_dose')} onPress={() => handleChoice(loadPresetWithoutDose)} />
      )}
      <Button
        variant='outlined'
        label={t('preset_replace')}
        onPress={() => handleChoice(loadPreset)}
      />
    </EmptyState>
  );
};

export default PresetsButton;
