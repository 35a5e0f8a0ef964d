import {useLayoutEffect} from 'react';
import {create} from 'zustand';
import {SECOND} from '../catalog/Limits';

/**
 * Takes a function that calls `import()`. `load()` resolves with the module, or with null if that fails. `useLoaded()`
 * returns it once it has arrived, and until then returns null and keeps trying.
 */
export function loadedLater(importModule) {
  const useModule = create(() => null);
  const load = () =>
    importModule()
      .then((loaded) => useModule.setState(loaded, true), console.error)
      .then(useModule.getState);

  function useLoaded() {
    const loaded = useModule();
    useLayoutEffect(() => {
      if (loaded) {
        return undefined;
      }
      load();
      const retries = setInterval(load, 2 * SECOND);
      return () => clearInterval(retries);
    }, [loaded]);
    return loaded;
  }

  return {load, useLoaded};
}
