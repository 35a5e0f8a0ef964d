import {createContext, useContext, useMemo} from 'react';
import {useFontScale, useWindowSize} from '../device/window';
import {isPhone, tightestWindows} from './Breakpoints';

// How far text follows the system's text size, and the size in points beyond which none is enlarged. Dense text stands
// in a place of fixed size, such as a tile or a clock.
const limits = {free: {scale: 2, size: 32}, dense: {scale: 1.2, size: 18}};

const TextScale = createContext({free: 1, dense: 1});

/**
 * How much larger a window is than the tightest in which the Live panel fits, which is the room that it has to spare.
 */
function spareRoom(window) {
  const {short, long} = tightestWindows[isPhone(window) ? 'phone' : 'tablet'];
  return Math.min(Math.min(window.width, window.height) / short, Math.max(window.width, window.height) / long);
}

export function TextScaleProvider({children}) {
  const free = Math.max(1, Math.min(useFontScale(), limits.free.scale));
  const dense = Math.max(1, Math.min(free, spareRoom(useWindowSize()), limits.dense.scale));
  return <TextScale value={useMemo(() => ({free, dense}), [free, dense])}>{children}</TextScale>;
}

/** Returns `{free, dense}`: the factors by which small text of each kind is enlarged. */
export const useTextScale = () => useContext(TextScale);

/** The size at which text is drawn, in whole points, for a scale from `useTextScale` and a kind of text. */
export const enlarged = (size, scale, kind) =>
  Math.max(size, Math.round(Math.min(size * scale[kind], limits[kind].size)));

/** The style of an item in a wrapping row that needs `width` points for text of the usual size. */
export const useRoomForText = (width) => ({flexGrow: 1, flexBasis: width * useTextScale().free});
