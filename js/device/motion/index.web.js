import {useSyncExternalStore} from 'react';
import {attributesFor} from '../plain/Attributes.web';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

function subscribe(onChange) {
  reducedMotion.addEventListener('change', onChange);
  return () => reducedMotion.removeEventListener('change', onChange);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reducedMotion.matches);

/** As in index.js, with the browser's own keyframes, so that the Live panel does not wait for Reanimated to load. */
export function animatedView({frames, durationMs, count, easing}) {
  const keyframes = Object.entries(frames).map(([at, style]) => ({...style, offset: parseFloat(at) / 100, easing}));
  function play(element) {
    element?.animate(keyframes, {duration: durationMs, iterations: count, fill: 'both'});
  }
  return (props) => <div {...attributesFor('box', props)} ref={play} />;
}
