import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel?, icon?})`, which opens the
 * confirmation panel and resolves to the user's answer.
 */
export const useConfirm = () => useContext(ConfirmContext);
