import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import Notice from './Notice.js';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Keeps a toast above the tab bar and a floating button. */
const BOTTOM_OFFSET = 144;

/** Shows a toast. `action` is an optional `{label, onPress}`. */
export const showToast = ({ kind = 'success', title, message, action }) =>
  Toast.show({
    type: 'notice',
    visibilityTime: action || kind !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { kind, title, message, action },
  });

/** Shows the standard toast for a failed write. */
export const showSaveErrorToast = (error) =>
  Toast.show({ type: 'saveError', visibilityTime: LONG_DURATION_MS, props: { error } });

const ToastNotice = ({ action, ...noticeProps }) => {
  const handleAction = () => {
    Toast.hide();
    action.onPress();
  };

  return (
    <Notice
      role='alert'
      testID='Toast'
      style={styles.toast}
      trailing={
        // Without `cancelable`, the toast's swipe handler takes over a press that moves 2 px.
        action && (
          <Button
            variant='text'
            isCompact
            cancelable={false}
            label={action.label}
            onPress={handleAction}
          />
        )
      }
      {...noticeProps}
    />
  );
};

const SaveErrorNotice = ({ error }) => {
  const { t } = useTranslation();
  const messageKey = error.isUserDataDamaged ? 'error_user_data_damaged' : 'error_save_message';
  return <ToastNotice kind='error' title={t('error_save_title')} message={t(messageKey)} />;
};

const TOAST_RENDERERS = {
  notice: ({ isVisible, props }) => isVisible && <ToastNotice {...props} />,
  saveError: ({ isVisible, props }) => isVisible && <SaveErrorNotice {...props} />,
};

/** Renders the toasts. Mounted once, above the navigator. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type='notice'
      config={TOAST_RENDERERS}
      position='bottom'
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({
  toast: { width: '90%', alignItems: 'center', boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)' },
});

export default ToastHost;
