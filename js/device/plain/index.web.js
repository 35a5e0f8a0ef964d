import {attributesFor} from './Attributes.web';

// react-native-web compiles each style property to a rule of its own as its module runs, and sets up gestures,
// measuring and some 150 props for each element. These take the same styles and skip the rest.

export {Scroller} from './Scroller.web';

export const StyleSheet = {
  create: (styles) => styles,
  absoluteFill: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
};

export const Box = (props) => <div {...attributesFor('box', props)} />;

export function PlainText({numberOfLines: lines, ...props}) {
  const attributes = attributesFor(lines ? `text ${lines === 1 ? 'one-line' : 'few-lines'}` : 'text', props);
  return <span {...attributes} dir="auto" style={lines > 1 ? {WebkitLineClamp: lines} : undefined} />;
}

export const selfContained = {contain: 'strict'};

export const testIdProps = (testID) => ({'data-testid': testID});
