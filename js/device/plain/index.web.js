import {StyleSheet} from 'react-native';
import {attributesFor} from './Attributes.web';

// react-native-web's View and Text set up gestures, measuring and some 150 props for each element, which is most of
// what a new row costs. These take the same styles and skip the rest.

export const Box = (props) => <div {...attributesFor('box', props)} />;

export function PlainText({numberOfLines: lines, ...props}) {
  const attributes = attributesFor(lines ? `text ${lines === 1 ? 'one-line' : 'few-lines'}` : 'text', props);
  return (
    <span
      dir="auto"
      {...attributes}
      style={lines > 1 ? {...attributes.style, WebkitLineClamp: lines} : attributes.style}
    />
  );
}

export const {selfContained} = StyleSheet.create({selfContained: {contain: 'strict'}});

export const testIdProps = (testID) => ({'data-testid': testID});
