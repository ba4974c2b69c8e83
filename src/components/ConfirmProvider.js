import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmContext } from '../hooks/useConfirm.js';
import BottomPanel from './BottomPanel.js';
import Confirmation from './Confirmation.js';

/** Provides `useConfirm` and renders its panel. */
const ConfirmProvider = ({ children }) => {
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
          <Confirmation {...request} onAnswer={resolveRequest} />
        </BottomPanel>
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
