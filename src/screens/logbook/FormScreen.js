import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useFormState } from 'react-hook-form';
import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { showSaveErrorToast } from '../../components/ToastHost.js';
import { DuplicateNameError } from '../../domain/logbook/DuplicateNameError.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';

/**
 * A logbook form with a pinned Save button. It asks before discarding changes, runs
 * `onSave(values)` once however often Save is pressed, and then calls `onSaved(result, values)`.
 */
const FormScreen = ({ form, title, onSave, onSaved, onInvalid, scrollRef, children, testID }) => {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableGuard = useUnsavedChangesGuard(isDirty);
  // A second press can arrive before the button is disabled, or during the closing transition.
  const hasSaveStartedRef = useRef(false);

  const saveValues = async (values) => {
    if (hasSaveStartedRef.current) return;
    hasSaveStartedRef.current = true;
    Keyboard.dismiss();
    try {
      const result = await onSave(values);
      disableGuard();
      onSaved(result, values);
    } catch (error) {
      hasSaveStartedRef.current = false;
      if (error instanceof DuplicateNameError) {
        form.setError('name', { message: 'logbook_name_duplicate' }, { shouldFocus: true });
      } else {
        showSaveErrorToast(error);
      }
    }
  };

  return (
    <Screen
      testID={testID}
      footer={
        <Button
          label={t('save')}
          isBusy={isSubmitting}
          onPress={() => form.handleSubmit(saveValues, onInvalid)()}
          testID='SaveButton'
        />
      }
    >
      <ScreenHeader isModal title={title} />
      <ScrollBody ref={scrollRef}>{children}</ScrollBody>
    </Screen>
  );
};

export default FormScreen;
