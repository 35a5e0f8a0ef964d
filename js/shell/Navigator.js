import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {memo, useEffect} from 'react';
import {interceptBack} from '../device/back';
import {CaseDetailsSheet} from '../screens/caseDetails/CaseDetailsSheet';
import {CasesScreen} from '../screens/cases/CasesScreen';
import {sheetNames, showCases, showLive} from '../screens/common/Routes';
import {EntryEditorSheet} from '../screens/entryEditor/EntryEditorSheet';
import {LiveScreen} from '../screens/live/LiveScreen';
import {MergeScreen} from '../screens/merge/MergeScreen';
import {NewCaseSheet} from '../screens/newCase/NewCaseSheet';
import {PhraseEditorScreen} from '../screens/phraseEditor/PhraseEditorScreen';
import {PhraseFormSheet} from '../screens/phraseEditor/PhraseFormSheet';
import {PhrasesSheet} from '../screens/phrases/PhrasesSheet';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TimelineScreen} from '../screens/timeline/TimelineScreen';
import {TimerSheet} from '../screens/timer/TimerSheet';
import {useRecords} from '../state/Records';
import {colours} from '../theme/Colours';
import {CrashGuard} from './CrashGuard';

const Stack = createStackNavigator();

const routes = {
  Cases: CasesScreen,
  NewCase: NewCaseSheet,
  Live: LiveScreen,
  Phrases: PhrasesSheet,
  Timer: TimerSheet,
  Timeline: TimelineScreen,
  EntryEditor: EntryEditorSheet,
  CaseDetails: CaseDetailsSheet,
  Merge: MergeScreen,
  Settings: SettingsScreen,
  PhraseEditor: PhraseEditorScreen,
  PhraseForm: PhraseFormSheet,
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
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={isRecording() ? 'Live' : 'Cases'}
        screenOptions={screenOptions}
        screenLayout={guard}
      >
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen
            key={name}
            {...{name, component}}
            options={sheetNames.includes(name) ? sheetOptions : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
