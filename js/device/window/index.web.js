import {create} from 'zustand';

export {Fragment as WindowProvider} from 'react';

const measure = ({clientWidth, clientHeight} = document.documentElement) => ({
  width: clientWidth,
  height: clientHeight,
});

/**
 * Returns the window's `{width, height}`. As on a device, the on-screen keyboard takes nothing from it:
 * react-native-web's measure loses that room, which would give a tablet the phone's layout in the middle of a word.
 */
export const useWindowSize = create(() => measure());

const mayShowKeyboard = () => document.activeElement.matches('input, textarea') && navigator.maxTouchPoints > 0;

window.addEventListener('resize', () => {
  const [before, now] = [useWindowSize.getState(), measure()];
  if (now.width !== before.width || now.height > before.height || !mayShowKeyboard()) {
    useWindowSize.setState(now);
  }
});

const safeArea = document.getElementById('safe-area');

function measureInsets() {
  const {paddingTop, paddingRight, paddingBottom, paddingLeft} = getComputedStyle(safeArea);
  const [top, right, bottom, left] = [paddingTop, paddingRight, paddingBottom, paddingLeft].map(parseFloat);
  return {top, right, bottom, left};
}

/** Returns the `{top, right, bottom, left}` that the system's bars and a notch take from the window. */
export const useInsets = create(measureInsets);

safeArea.addEventListener('transitionend', () => useInsets.setState(measureInsets()));

const USUAL_FONT_SIZE = 16;
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** Returns the text size that the browser was set to at launch, where 1 is the usual one. */
export const useFontScale = () => fontScale;
