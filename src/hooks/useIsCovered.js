import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** Whether the leaving alert is in front of the screens. */
export const useIsCovered = () => useContext(CoveredContext);
