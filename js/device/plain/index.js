import {Text} from 'react-native';

/** A View for layout alone, with no events, ref or absolutely placed children. */
export {View as Box} from 'react-native';

/** Text with no events or ref. `look` is `{color, fontSize, lineHeight}`. */
export const PlainText = ({look, style, ...props}) => <Text {...props} style={[look, style]} />;

/** For a View whose size is set from outside and whose content stays inside. Only a browser needs telling. */
export const selfContained = null;
