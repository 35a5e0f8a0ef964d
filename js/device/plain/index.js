// `Box` is a View for layout alone, with no events or ref, that its absolutely placed children cannot rely on.
// `PlainText` is a Text with no events or ref.
export {Text as PlainText, View as Box} from 'react-native';

/** For a View whose size is set from outside and whose content stays inside. Only a browser needs telling. */
export const selfContained = null;

/** The props that give a test id to a library's component, which in a browser hands its props to a plain element. */
export const testIdProps = (testID) => ({testID});
