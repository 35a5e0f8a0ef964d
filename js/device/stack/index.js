export {NavigationContainer, useIsFocused as useIsInFront} from '@react-navigation/native';
export {createStackNavigator} from '@react-navigation/stack';

/** Only a browser builds a screen ahead. A device keeps a hidden screen out of its views, where a list cannot scroll. */
export const buildAhead = () => undefined;
