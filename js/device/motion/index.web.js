import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

function subscribe(onChange) {
  reducedMotion.addEventListener('change', onChange);
  return () => reducedMotion.removeEventListener('change', onChange);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reducedMotion.matches);

/** As in index.js, with the browser's own keyframes, so that the Live panel does not wait for Reanimated to load. */
export function animatedView({frames, durationMs, count, easing}) {
  const {animation} = StyleSheet.create({
    animation: {
      animationKeyframes: [frames],
      animationDuration: `${durationMs}ms`,
      animationIterationCount: count,
      animationTimingFunction: easing,
      animationFillMode: 'both',
    },
  });
  return ({style, ...props}) => <View {...props} style={[style, animation]} />;
}
