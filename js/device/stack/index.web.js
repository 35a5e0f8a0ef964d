import {createNavigatorFactory, StackRouter, useIsFocused, useNavigationBuilder} from '@react-navigation/native';
import {useContext} from 'react';
import {afterPaint} from '../AfterPaint';
import {Box, StyleSheet} from '../plain';
import {IsComing} from './Showing.web';

// The app has no links to follow, and keeps the page's title.
export {BaseNavigationContainer as NavigationContainer} from '@react-navigation/native';

const isSheet = ({options}) => options.presentation === 'transparentModal';

/** Whether the caller's screen is in front, or is being built to be. */
export function useIsInFront() {
  const isComing = useContext(IsComing);
  return useIsFocused() || isComing;
}

function Stack(props) {
  const {state, descriptors, describe, NavigationContent} = useNavigationBuilder(StackRouter, props);
  const screens = state.routes.map(({key}) => descriptors[key]);
  const lowestInView = screens.findLastIndex((screen) => !isSheet(screen));
  const coming = state.preloadedRoutes.map((route) => describe(route, true));
  return (
    <NavigationContent>
      {[...screens, ...coming].map((screen, index) => (
        <Box
          key={screen.route.key}
          aria-hidden={index !== state.index}
          style={[
            styles.layer,
            index < state.index && styles.behind,
            index < lowestInView && styles.covered,
            index > state.index && styles.coming,
          ]}
        >
          <IsComing value={index > state.index}>{screen.render()}</IsComing>
        </Box>
      ))}
    </NavigationContent>
  );
}

/**
 * React Navigation's stack with each screen as a plain layer. The app uses none of the headers, transitions and
 * gestures of @react-navigation/stack, and in a browser they would run at every launch.
 */
export const createStackNavigator = createNavigatorFactory(Stack);

/**
 * Builds a screen out of sight, after the next paint, so that going there only has to show it. Returns a function that
 * drops it, unless it has been shown.
 */
export function buildAhead(navigation, name, params) {
  const callOff = afterPaint(() => navigation.preload(name, params));
  return () => {
    callOff();
    const state = navigation.getState();
    if (state.preloadedRoutes.length > 0) {
      navigation.reset({...state, preloadedRoutes: []});
    }
  };
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 0, overflow: 'hidden'},
  behind: {pointerEvents: 'none'},
  coming: {zIndex: -1},
  covered: {visibility: 'hidden', contentVisibility: 'hidden'},
});
