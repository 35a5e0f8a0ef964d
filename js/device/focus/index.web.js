import {useEffect, useRef, useState} from 'react';

// The code of a key that an input method took. Safari has already ended the composition when it reports that key.
const COMPOSING = 229;

const isEscape = ({key, keyCode, isComposing, repeat}) =>
  key === 'Escape' && !repeat && !isComposing && keyCode !== COMPOSING;

/** Returns the props for a sheet or dialog that take the keyboard's focus, give it back after, and close on Escape. */
export function useModalProps(onDismiss) {
  const ref = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (!ref.current.contains(document.activeElement)) {
      ref.current.focus({preventScroll: true});
    }
    // The control that opened the dialog is inert until the page has repainted without the dialog.
    return () => requestAnimationFrame(() => document.activeElement === document.body && opener?.focus());
  }, [opener]);
  return {
    ref,
    tabIndex: -1,
    'aria-modal': true,
    onKeyDownCapture: (event) => isEscape(event.nativeEvent) && onDismiss(),
  };
}
