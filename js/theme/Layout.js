import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWindowSize} from '../device/window';

const TABLET_SIDE = 600;

/**
 * Describes the window as it is now. `menu` is 'rail', 'narrowRail' or 'bar'; `width` and `height` are what is left
 * for a screen beside the rail and inside the safe area.
 */
export function useLayout() {
  const window = useWindowSize();
  const insets = useSafeAreaInsets();
  const phone = Math.min(window.width, window.height) < TABLET_SIDE;
  const menu = phone ? 'bar' : window.width < 740 ? 'narrowRail' : 'rail';
  const railWidth = {bar: 0, narrowRail: 88, rail: 156}[menu];
  return {
    phone,
    landscape: window.width > window.height,
    menu,
    railWidth,
    insets,
    width: window.width - railWidth - insets.left - insets.right,
    height: window.height - insets.top - insets.bottom,
  };
}
