import { createContext, use } from 'react';

export const OnShowContext = createContext(true);

/** False in a screen that another covers, or in a tab that is not the current one. */
export const useOnShow = (): boolean => use(OnShowContext);
