import {createContext, useContext, useDeferredValue} from 'react';

/** True within a screen that is being built out of sight. */
export const IsComing = createContext(false);

/** Returns null until the caller's screen has been painted in view. Then returns `value`, each new one a paint late. */
export const useOnceShown = (value) => useDeferredValue(useContext(IsComing) ? null : value, null);
