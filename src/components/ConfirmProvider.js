import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ConfirmContext } from '../hooks/useConfirm.js';
import { useTranslation } from '../hooks/useTranslation.js';
import BottomPanel from './BottomPanel.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import EmptyState from './EmptyState.js';

/** Provides `useConfirm` and renders its panel. */
const ConfirmProvider = ({ children }) => {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  const resolveRequest = (isConfirmed) => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <BottomPanel
          isOpen
          isFullWidth
          hasHeader={false}
          title={request.title}
          onClose={() => resolveRequest(false)}
          testID='ConfirmPanel'
        >
          <EmptyState
            icon={request.icon ?? TriangleAlert}
            title={request.title}
            message={request.message}
            testID='ConfirmMessage'
          >
            <ButtonRow>
              <Button
                variant='outlined'
                label={request.cancelLabel ?? t('cancel')}
                onPress={() => resolveRequest(false)}
              />
              <Button label={request.confirmLabel} onPress={() => resolveRequest(true)} />
            </ButtonRow>
          </EmptyState>
        </BottomPanel>
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
