import Animated, {useReducedMotion} from 'react-native-reanimated';

export {useReducedMotion};

/**
 * Makes a View that plays keyframes from when it mounts, off the JavaScript thread, and then holds the last frame.
 * `frames` maps percentages to styles.
 */
export function animatedView({frames, durationMs, count, easing}) {
  const animation = {
    animationName: frames,
    animationDuration: durationMs,
    animationIterationCount: count,
    animationTimingFunction: easing,
    animationFillMode: 'both',
  };
  return ({style, ...props}) => <Animated.View {...props} style={[style, animation]} />;
}
