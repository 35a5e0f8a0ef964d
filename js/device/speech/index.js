import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say something, if one is running. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
