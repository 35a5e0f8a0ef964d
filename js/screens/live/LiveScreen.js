import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {buildAhead} from '../../device/stack';
import {dropMessage} from '../../prompts/Toasts';
import {closeChoices} from '../../state/Offers';
import {activeRecord, useRecords} from '../../state/Records';
import {words} from '../../wording';
import {endCaseAfterAsking} from '../common/flows/EndCase';
import {showCases} from '../common/frame/Routes';
import {Screen} from '../common/frame/Screen';
import {useMetrics} from './Metrics';
import {PhonePanel} from './PhonePanel';
import {TabletPanel} from './TabletPanel';

/** Only the parts of the case that no tap changes, so that a tap does not repaint the whole screen. */
function identify(data) {
  const {id, label, training} = activeRecord(data)?.details ?? {};
  return {id, label, training};
}

export function LiveScreen({navigation}) {
  const details = useRecords(useShallow(identify));
  const metrics = useMetrics();
  useFocusEffect(
    useCallback(() => {
      dropMessage();
      return closeChoices;
    }, []),
  );

  const endCase = (at) => endCaseAfterAsking(navigation, at);
  const opening = (route, params) => ({
    whileHeld: () => buildAhead(navigation, route, params),
    onTap: () => navigation.navigate(route, params),
  });
  const actions = [
    {text: words.live.phrases, icon: 'message-text', testID: 'open-phrases', ...opening('Phrases')},
    {text: words.timer.title, icon: 'timer-outline', testID: 'open-timer', ...opening('Timer')},
    {
      text: words.live.timeline,
      icon: 'format-list-bulleted',
      testID: 'open-timeline',
      ...opening('Timeline', {caseId: details.id}),
    },
    {
      text: words.common.cases,
      icon: 'folder-outline',
      testID: 'open-cases',
      ...opening('Cases'),
      onTap: () => showCases(navigation),
    },
  ];
  const end = {text: words.live.endCase, icon: 'flag-checkered', testID: 'end-case', onTap: endCase, main: true};
  const Panel = metrics.phone ? PhonePanel : TabletPanel;
  return (
    <Screen recording details={details} actions={actions} lastActions={[end]}>
      {details.id && <Panel metrics={metrics} caseId={details.id} />}
    </Screen>
  );
}
