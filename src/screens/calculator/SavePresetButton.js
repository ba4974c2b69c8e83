import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useForm } from 'react-hook-form';
import BottomPanel from '../../components/BottomPanel.js';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import TextField from '../../components/TextField.js';
import { showToast } from '../../components/ToastHost.js';
import { describePreset, presetFormSchema } from '../../domain/dose/presets.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { getCropName } from '../../domain/product/localizeProduct.js';
import { useCreatePreset } from '../../hooks/calculator/usePresets.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Validates the calculator's `form`, asks for a name, and stores the values as a preset. */
const SavePresetButton = ({ form, selection, use }) => {
  const { t, language } = useTranslation();
  const [inputs, setInputs] = useState(null);
  const cropName = use && getCropName(use, language);

  // The panel's KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
  const openPanel = (parsedInputs) => {
    Keyboard.dismiss();
    setInputs(parsedInputs);
  };

  return (
    <>
      <Button
        variant='outlined'
        icon={BookmarkPlus}
        label={t('preset_save')}
        onPress={form.handleSubmit(openPanel)}
        testID='SavePresetButton'
      />
      {inputs && (
        <SavePresetPanel
          inputs={inputs}
          selection={selection}
          defaultName={joinParts([selection.tradeName, cropName])}
          onClose={() => setInputs(null)}
        />
      )}
    </>
  );
};

const SavePresetPanel = ({ inputs, selection, defaultName, onClose }) => {
  const { t } = useTranslation();
  const { mutate: createPreset, isPending, isError } = useCreatePreset();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: defaultName },
    resolver: zodResolver(presetFormSchema),
  });

  // A second press can arrive before `isPending` disables the button.
  const isSavingRef = useRef(false);

  const handleSuccess = () => {
    onClose();
    showToast({ title: t('preset_saved') });
  };

  const handleError = () => {
    isSavingRef.current = false;
  };

  const savePreset = ({ name }) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    createPreset({ name, inputs, selection }, { onSuccess: handleSuccess, onError: handleError });
  };

  return (
    <BottomPanel isOpen title={t('preset_save')} onClose={onClose} testID='SavePresetPanel'>
      <TextField
        control={control}
        name='name'
        label={t('name')}
        hint={describePreset(inputs, t)}
        isRequired
        selectTextOnFocus
        testID='PresetNameInput'
      />
      {isError && (
        <Notice
          kind='error'
          role='alert'
          title={t('error_save_title')}
          message={t('error_save_message')}
          testID='PresetSaveError'
        />
      )}
      <Button
        label={t('save')}
        isBusy={isPending}
        onPress={() => handleSubmit(savePreset)()}
        testID='ConfirmPresetButton'
      />
    </BottomPanel>
  );
};

export default SavePresetButton;
