import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Progress, useProgress} from '../controls/Progress';
import {useQuestion} from '../controls/Questions';
import {Toasts} from '../controls/Toasts';
import {shapes} from '../theme/Shapes';
import {useDuties} from './Duties';
import {Flash} from './Flash';
import {Navigator} from './Navigator';

// Paper's modules run when the first question is asked, which keeps them out of the launch.
function Question(props) {
  const {QuestionDialog} = require('../controls/QuestionDialog');
  return <QuestionDialog {...props} />;
}

/** The open app: the screens, and what can appear over any of them. */
export function Workspace() {
  useDuties();
  const question = useQuestion();
  const working = useProgress();
  useEffect(() => () => useQuestion.getState()?.answer(false), []);
  const blocked = question !== null || working !== null;
  return (
    <>
      <View inert={blocked} aria-hidden={blocked} collapsable={false} style={[shapes.fill, blocked && styles.blocked]}>
        <Navigator />
      </View>
      <Toasts />
      {working && <Progress text={working} />}
      {question && <Question question={question} />}
      <Flash />
    </>
  );
}

const styles = StyleSheet.create({
  blocked: {pointerEvents: 'none'},
});
