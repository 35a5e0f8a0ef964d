import {useEffect} from 'react';
import {beneathCover} from '../device/cover';
import {Box, StyleSheet} from '../device/plain';
import {useProgress} from '../prompts/Progress';
import {useQuestion} from '../prompts/Questions';
import {useMessage} from '../prompts/Toasts';
import {shapes} from '../theme/Shapes';
import {backgroundTasks} from './BackgroundTasks';
import {PartGuard} from './CrashGuard';
import {useLaterParts} from './later';
import {Navigator} from './Navigator';
import {Flash} from './overlays/Flash';

function Overlay({name, ...props}) {
  const Component = useLaterParts()?.overlays[name]();
  return Component && <Component {...props} />;
}

function Toasts() {
  const message = useMessage();
  useEffect(() => () => useMessage.setState(null, true), []);
  return message && <Overlay name="toast" message={message} />;
}

function BackgroundTask({useTask}) {
  useTask();
  return null;
}

const dropQuestion = () => useQuestion.getState()?.answer(false);

/** The open app: the screens, and what can appear over any of them. */
export function Workspace() {
  const question = useQuestion();
  const working = useProgress();
  useEffect(() => dropQuestion, []);
  const asking = question !== null;
  return (
    <>
      <Box
        inert={asking}
        aria-hidden={asking || working !== null}
        collapsable={false}
        style={[shapes.fill, asking && styles.blocked]}
        {...(working && beneathCover)}
      >
        <Navigator />
      </Box>
      <PartGuard>
        <Toasts />
      </PartGuard>
      {working && (
        <PartGuard>
          <Overlay name="progress" text={working} />
        </PartGuard>
      )}
      {question && (
        <PartGuard onCrash={dropQuestion}>
          <Overlay name="question" question={question} />
        </PartGuard>
      )}
      <PartGuard>
        <Flash />
      </PartGuard>
      {backgroundTasks.map((useTask, index) => (
        <PartGuard key={index}>
          <BackgroundTask useTask={useTask} />
        </PartGuard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  blocked: {pointerEvents: 'none'},
});
