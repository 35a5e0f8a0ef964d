import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {followsTap} from './Presses';

// Claiming the touch keeps the second half of a double tap from a text field. A TouchArea is not a responder, and
// judges it for itself.
const claimsTouch = ({nativeEvent: {pageX, pageY}}) => followsTap({x: pageX, y: pageY, stamp: Date.now()});

export const TouchRoot = (props) => (
  <GestureHandlerRootView {...props} onStartShouldSetResponderCapture={claimsTouch} />
);
