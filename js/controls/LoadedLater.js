import {useLayoutEffect} from 'react';
import {create} from 'zustand';
import {SECOND} from '../catalog/Limits';
import {pause} from '../device/Pause';

/**
 * Takes a function that calls `import()`. `load()` keeps trying that until it can resolve with the module.
 * `useLoaded()` does so too, and returns null meanwhile.
 */
export function loadedLater(importModule) {
  const useModule = create(() => null);
  let arrival = null;

  async function keepTrying() {
    try {
      useModule.setState(await importModule(), true);
      return useModule.getState();
    } catch (error) {
      console.error(error);
      return pause(2 * SECOND).then(keepTrying);
    }
  }

  const load = () => (arrival ??= keepTrying());

  function useLoaded() {
    useLayoutEffect(() => {
      load();
    }, []);
    return useModule();
  }

  return {load, useLoaded};
}
