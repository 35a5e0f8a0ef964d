import {useEffect} from 'react';
import {View} from 'react-native';
import {SECOND} from '../catalog/Limits';
import {deferred} from '../controls/Deferred';
import {Progress, useProgress} from '../controls/Progress';
import {useQuestion} from '../controls/Questions';
import {Toasts} from '../controls/Toasts';
import {listCasesAhead} from '../state/CaseActions';
import {shapes} from '../theme/Shapes';
import {useDuties} from './Duties';
import {Flash} from './Flash';
import {Navigator} from './Navigator';

const QuestionDialog = deferred(async () => (await import('../controls/QuestionDialog')).QuestionDialog);

/** The open app: the screens, and what can appear over any of them. */
export function Workspace() {
  useDuties();
  const question = useQuestion();
  const working = useProgress();
  useEffect(() => {
    const afterFirstScreen = setTimeout(() => {
      QuestionDialog.preload().catch(() => {});
      listCasesAhead();
    }, SECOND / 4);
    return () => {
      clearTimeout(afterFirstScreen);
      useQuestion.getState()?.answer(false);
    };
  }, []);
  const blocked = question !== null || working !== null;
  return (
    <>
      <View inert={blocked} aria-hidden={blocked} style={shapes.fill}>
        <Navigator />
      </View>
      <Toasts />
      {working && <Progress text={working} />}
      {question && <QuestionDialog question={question} />}
      <Flash />
    </>
  );
}
