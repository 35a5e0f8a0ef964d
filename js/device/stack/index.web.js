import {createNavigatorFactory, StackRouter, useNavigationBuilder} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Box} from '../plain';

const isSheet = ({options}) => options.presentation === 'transparentModal';

function Stack(props) {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(StackRouter, props);
  const screens = state.routes.map(({key}) => descriptors[key]);
  const lowestInView = screens.findLastIndex((screen) => !isSheet(screen));
  return (
    <NavigationContent>
      {screens.map((screen, index) => (
        <Box
          key={screen.route.key}
          aria-hidden={index < state.index}
          style={[styles.layer, index < state.index && styles.behind, index < lowestInView && styles.covered]}
        >
          {screen.render()}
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

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 0, overflow: 'hidden'},
  behind: {pointerEvents: 'none'},
  covered: {visibility: 'hidden'},
});
