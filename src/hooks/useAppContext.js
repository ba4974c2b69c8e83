import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** Returns the result of `createAppContext`: the platform services and the open stores. */
export const useAppContext = () => useContext(AppContext);
