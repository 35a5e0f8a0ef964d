import './Start';
import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {guardLeaving} from '../device/back';
import {StyleSheet} from '../device/plain';
import {TouchRoot} from '../device/touch/Root';
import {WindowProvider} from '../device/window';
import {useLaunchStage} from '../state/Launch';
import {useRecords} from '../state/Records';
import {colours} from '../theme/Colours';
import {TextScaleProvider} from '../theme/TextScale';
import {AppGuard} from './CrashGuard';
import {OpenElsewhere, Opening} from './Waiting';
import {Workspace} from './Workspace';

const stages = {opening: Opening, open: Workspace, elsewhere: OpenElsewhere};

export function App() {
  const Stage = stages[useLaunchStage()];
  useEffect(() => guardLeaving(() => useRecords.getState().troubled), []);
  return (
    <TouchRoot style={styles.app}>
      <StatusBar barStyle="dark-content" />
      <WindowProvider>
        <TextScaleProvider>
          <AppGuard>
            <Stage />
          </AppGuard>
        </TextScaleProvider>
      </WindowProvider>
    </TouchRoot>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1, backgroundColor: colours.page},
});
