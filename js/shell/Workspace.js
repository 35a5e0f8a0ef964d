import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Progress, useProgress} from '../controls/Progress';
import {useQuestion} from '../controls/Questions';
import {Toasts} from '../controls/Toasts';
import {shapes} from '../theme/Shapes';
import {PartGuard} from './CrashGuard';
import {duties} from './Duties';
import {Flash} from './Flash';
import {Navigator} from './Navigator';

// Paper's modules run when the first question is asked, which keeps them out of the launch.
function Question(props) {
  const {QuestionDialog} = require('../controls/QuestionDialog');
  return <QuestionDialog {...props} />;
}

function Duty({useDuty}) {
  useDuty();
  return null;
}

const dropQuestion = () => useQuestion.getState()?.answer(false);

/** The open app: the screens, and what can appear over any of them. */
export function Workspace() {
  const question = useQuestion();
  const working = useProgress();
  useEffect(() => dropQuestion, []);
  const blocked = question !== null || working !== null;
  return (
    <>
      <View inert={blocked} aria-hidden={blocked} collapsable={false} style={[shapes.fill, blocked && styles.blocked]}>
        <Navigator />
      </View>
      <PartGuard>
        <Toasts />
      </PartGuard>
      {working && (
        <PartGuard>
          <Progress text={working} />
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
      {duties.map((useDuty, index) => (
        <PartGuard key={index}>
          <Duty useDuty={useDuty} />
        </PartGuard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  blocked: {pointerEvents: 'none'},
});
