import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say something, if one is running. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

/** Speaks the text of an alert as it appears or changes. On a device the alert role alone does not. */
export function useSpokenAlert(text) {
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
}
