// What the app draws with. In a browser these do less than React Native's own, and throw at what they cannot do:
// - `Box` and `PlainText` have no events or ref. A Box with absolutely placed children needs `position: 'relative'`.
// - `Scroller` scrolls up and down only, and its ref has `scrollTo` and `scrollToEnd`, neither of them animated.
export {ScrollView as Scroller, StyleSheet, Text as PlainText, View as Box} from 'react-native';

/** For a Box whose size is set from outside and whose content stays inside. Only a browser needs telling. */
export const selfContained = null;

/** The props that give a test id to a library's component, which in a browser hands its props to a plain element. */
export const testIdProps = (testID) => ({testID});
