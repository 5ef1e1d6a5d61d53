import {createContext, useContext} from 'react';

export const ScrollPaddingContext = createContext(0);

/** Returns the extra bottom padding that clears the screen's floating button. */
export const useScrollPadding = () => useContext(ScrollPaddingContext);
