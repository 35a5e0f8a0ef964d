import {useInsets, useWindowSize} from '../device/window';
import {isPhone, widths} from './Breakpoints';
import {SMALL_TEXT} from './Shapes';
import {enlarged, useTextScale} from './TextScale';

/**
 * Describes the window as it is now. `menu` is 'rail', 'narrowRail' or 'bar'; `width` and `height` are what is left
 * for a screen beside the rail and inside the safe area; `smallText` is the size of the smallest dense text.
 */
export function useLayout() {
  const window = useWindowSize();
  const insets = useInsets();
  const phone = isPhone(window);
  const menu = phone ? 'bar' : window.width < widths.labelledRail ? 'narrowRail' : 'rail';
  const railWidth = {bar: 0, narrowRail: 88, rail: 156}[menu];
  return {
    phone,
    landscape: window.width > window.height,
    menu,
    railWidth,
    insets,
    smallText: enlarged(SMALL_TEXT, useTextScale(), 'dense'),
    width: window.width - railWidth - insets.left - insets.right,
    height: window.height - insets.top - insets.bottom,
  };
}
