export {NavigationContainer, useIsFocused as useIsInFront} from '@react-navigation/native';
export {createStackNavigator} from '@react-navigation/stack';

/** Only a browser builds a screen ahead. On a device, a list on a hidden screen cannot scroll. */
export const buildAhead = () => undefined;
