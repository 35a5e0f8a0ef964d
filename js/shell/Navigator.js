import {DefaultTheme, useNavigationContainerRef} from '@react-navigation/native';
import {memo, useEffect} from 'react';
import {interceptBack} from '../device/back';
import {createStackNavigator, NavigationContainer} from '../device/stack';
import {ArrivingScreen} from '../screens/common/frame/Arriving';
import {sheetNames, showCases, showLive} from '../screens/common/frame/Routes';
import {useRecords} from '../state/Records';
import {colours} from '../theme/Colours';
import {CrashGuard} from './CrashGuard';
import {useLaterParts} from './later';

const Stack = createStackNavigator();

function LaterScreen(props) {
  const Component = useLaterParts()?.routes[props.route.name]() ?? ArrivingScreen;
  return <Component {...props} />;
}

const laterNames = [...sheetNames, 'Timeline', 'Merge', 'CountCheck', 'Report', 'Settings', 'PhraseEditor'];

// A launch runs the modules of only one of the two first screens.
const routes = {
  Cases: () => require('../screens/cases/CasesScreen').CasesScreen,
  Live: () => require('../screens/live/LiveScreen').LiveScreen,
  Arriving: () => ArrivingScreen,
  ...Object.fromEntries(laterNames.map((name) => [name, () => LaterScreen])),
};

const theme = {...DefaultTheme, colors: {...DefaultTheme.colors, primary: colours.teal, background: colours.page}};

// No transitions: the next tap may come at once.
const screenOptions = {headerShown: false, animation: 'none', gestureEnabled: false, cardStyle: {flex: 1}};
const sheetOptions = {presentation: 'transparentModal', cardOverlayEnabled: false};

const guard = ({navigation, children}) => <CrashGuard navigation={navigation}>{children}</CrashGuard>;

const isRecording = () => useRecords.getState().activeId !== null;

/** Back steps down the stack, and never leaves the app while a case is Active. Returns whether it was dealt with. */
function goBack(navigation) {
  if (navigation.canGoBack()) {
    navigation.goBack();
  } else if (isRecording()) {
    showLive(navigation);
  } else if (navigation.getCurrentRoute().name !== 'Cases') {
    showCases(navigation);
  } else {
    return false;
  }
  return true;
}

export const Navigator = memo(function Routes() {
  const navigation = useNavigationContainerRef();
  useEffect(() => interceptBack(() => goBack(navigation)), [navigation]);
  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator
        initialRouteName={isRecording() ? 'Live' : 'Cases'}
        screenOptions={screenOptions}
        screenLayout={guard}
      >
        {Object.entries(routes).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            {...{name, getComponent}}
            options={sheetNames.includes(name) ? sheetOptions : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
