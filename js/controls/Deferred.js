import {useEffect, useState} from 'react';

/**
 * Makes a component whose code loads on first use, or on `.preload()`. Until then `Standin` is shown with the same
 * props. Unlike Suspense, it appears the moment that it has loaded.
 */
export function deferred(load, Standin = () => null) {
  let Loaded = null;
  async function preload() {
    Loaded = await load();
  }
  function Deferred(props) {
    const [, setOutcome] = useState(null);
    useEffect(() => {
      if (!Loaded) {
        // If the code cannot be had, the stand-in stays and the next use tries again.
        preload().then(() => setOutcome('loaded'), setOutcome);
      }
    }, []);
    return Loaded ? <Loaded {...props} /> : <Standin {...props} />;
  }
  return Object.assign(Deferred, {preload});
}
