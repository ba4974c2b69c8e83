import { useCallback, useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './useConfirm.js';
import { useTranslation } from './useTranslation.js';

/**
 * Asks for confirmation before the screen closes while `isDirty`. Returns `disableGuard()`, to call
 * after a successful save and before navigating away.
 */
export const useUnsavedChangesGuard = (isDirty) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const isDisabledRef = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('discard_title'),
      message: t('discard_message'),
      confirmLabel: t('discard_confirm'),
      cancelLabel: t('discard_cancel'),
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
};
