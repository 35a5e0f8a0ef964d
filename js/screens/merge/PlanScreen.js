import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Callout} from '../../controls/Callout';
import {Hint} from '../../controls/Label';
import {StyleSheet} from '../../device/plain';
import {words} from '../../wording';
import {leave} from '../common/frame/Leaving';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {AfterEndNotice} from '../common/notices/AfterEndNotice';
import {CautionCallout} from '../common/notices/CountCaution';
import {ClockQuestions} from './ClockQuestions';
import {Outcome} from './Outcome';
import {PreviewLists} from './PreviewLists';
import {SetClocks, settableClocks} from './SetClocks';

function isUncompared(plan) {
  const {groupOf} = plan.standing;
  return settableClocks(plan).some(({id, offer}) => !offer && groupOf(id) !== groupOf(plan.clocks[0].id));
}

/**
 * Shows a `usePlanning` result, and the ways to change it. `storeActions` go in the menu, `notice` leads the callouts,
 * and `cautionAction` stands in the caution.
 */
export function PlanScreen({
  planning,
  title,
  detail,
  storeActions,
  cancelTestID,
  notice,
  cautionAction,
  opensAtClocks,
  ...lists
}) {
  const navigation = useNavigation();
  const {plan, answers, answer, choose, isStoring, isHeldUp} = planning;
  const [asksForClocks, setAsksForClocks] = useState(opensAtClocks);
  const canSetClocks = settableClocks(plan).length > 0;
  const setsClocks = asksForClocks && canSetClocks;
  const {caution} = plan;

  const clocks = {
    ...(setsClocks ? words.clocks.showEntries : words.clocks.byHand),
    icon: setsClocks ? 'format-list-bulleted' : 'clock-alert-outline',
    testID: 'clock-by-hand',
    onTap: () => setAsksForClocks(!setsClocks),
  };
  const cancel = {
    text: words.common.cancel,
    icon: 'close',
    testID: cancelTestID,
    onTap: () => leave(navigation),
    disabled: isStoring,
  };
  const lastActions = storeActions.map((action) => ({
    ...action,
    mainOnBar: action.main,
    disabled: action.disabled || isHeldUp || isStoring,
  }));
  const overview = (
    <>
      <Outcome plan={plan} />
      {notice}
      <ClockQuestions plan={plan} onAnswer={answer} />
      {caution && <CautionCallout caution={caution}>{cautionAction}</CautionCallout>}
      {!caution && isUncompared(plan) && (
        <Hint centred testID="clocks-uncompared" style={styles.aside}>
          {words.clocks.notCompared}
        </Hint>
      )}
      {plan.caseMoveMs !== 0 && (
        <Callout testID="case-moves" icon="clock-alert-outline" {...words.clocks.caseMoves(plan.caseMoveMs)} />
      )}
      {!plan.unanswered && <AfterEndNotice details={plan.details} entries={plan.added} />}
    </>
  );
  return (
    <Screen
      details={plan.comparison.record.details}
      actions={canSetClocks ? [clocks] : []}
      lastActions={[...lastActions, cancel]}
    >
      <Title text={title} detail={isHeldUp ? words.merge.answerFirst : detail} />
      {setsClocks ? (
        <SetClocks {...{plan, answers}} onAnswer={answer} overview={<Outcome plan={plan} />} />
      ) : (
        <PreviewLists {...lists} {...{plan, overview}} onChoose={choose} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: {marginHorizontal: 12, marginBottom: 10},
});
