import {Platform, useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

export {SafeAreaProvider as WindowProvider, useSafeAreaInsets as useInsets} from 'react-native-safe-area-context';

/** Returns the window's `{width, height}`. React Native's own measure can go stale in an iPad's Split View. */
export const useWindowSize = Platform.OS === 'ios' ? useSafeAreaFrame : useWindowDimensions;

/** Returns the system's text size, where 1 is the usual one. */
export const useFontScale = () => useWindowDimensions().fontScale;
