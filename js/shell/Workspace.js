import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {beneathCover} from '../device/cover';
import {useProgress} from '../prompts/Progress';
import {useQuestion} from '../prompts/Questions';
import {useMessage} from '../prompts/Toasts';
import {shapes} from '../theme/Shapes';
import {backgroundTasks} from './BackgroundTasks';
import {PartGuard} from './CrashGuard';
import {Navigator} from './Navigator';
import {Flash} from './overlays/Flash';
import {ProgressCard} from './overlays/ProgressCard';

// Paper's modules run when the first question is asked, which keeps them out of the launch.
function Question(props) {
  const {QuestionDialog} = require('./overlays/QuestionDialog');
  return <QuestionDialog {...props} />;
}

function Toasts() {
  const message = useMessage();
  useEffect(() => () => useMessage.setState(null, true), []);
  // The toast library's modules run at the first message, for the same reason.
  const Host = message && require('./overlays/ToastHost').ToastHost;
  return message && <Host message={message} />;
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
      <View
        inert={asking}
        aria-hidden={asking || working !== null}
        collapsable={false}
        style={[shapes.fill, asking && styles.blocked]}
        {...(working && beneathCover)}
      >
        <Navigator />
      </View>
      <PartGuard>
        <Toasts />
      </PartGuard>
      {working && (
        <PartGuard>
          <ProgressCard text={working} />
        </PartGuard>
      )}
      {question && (
        <PartGuard onCrash={dropQuestion}>
          <Question question={question} />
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
