import {useDeferredValue} from 'react';

/** Returns null for the first paint. Then returns `value`, each new one a paint late. */
export const useOnceShown = (value) => useDeferredValue(value, null);
