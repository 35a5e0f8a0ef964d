import {useIsFocused} from '@react-navigation/native';
import {Pill} from '../../controls/Pill';
import {ask} from '../../prompts/Questions';
import {countsOf} from '../../record/merge/Counts';
import {words} from '../../wording';
import {leave} from '../common/frame/Leaving';
import {usePlanning} from './Planning';
import {PlanScreen} from './PlanScreen';

/** The entries that put the counts of the case named by `caseId` in doubt, and the ways to settle them. */
export function CountCheckScreen({navigation, route}) {
  const {caseId, setsClocks} = route.params;
  const planning = usePlanning(caseId, null, () => leave(navigation));
  const {plan, store, isHeldUp} = planning;
  const confirm = async () =>
    (await ask(words.caution.confirmQuestion(countsOf(plan.entries, plan.copyIds)))) &&
    store({keepsOne: true, confirms: true});
  const decides =
    plan.copyIds.size > 0 ||
    plan.pairs.some(({isParted}) => isParted) ||
    plan.clocks.some(({shiftMs}) => shiftMs !== null);
  const save = {
    ...(plan.copyIds.size > 0 ? words.pairs.keepOne : {text: words.common.save}),
    icon: 'check',
    testID: 'counts-save',
    onTap: () => store({keepsOne: true}),
    main: true,
    disabled: !decides,
  };
  return (
    <PlanScreen
      planning={planning}
      opensAtClocks={setsClocks}
      title={words.caution.check}
      detail={words.caution.detail}
      storeActions={[save]}
      cancelTestID={useIsFocused() ? 'go-back' : undefined}
      cautionAction={
        plan.caution?.types.length > 0 && (
          <Pill testID="confirm-counts" text={words.caution.confirm} disabled={isHeldUp} onTap={confirm} />
        )
      }
      emptyText={words.caution.nothing}
      onEdit={(entryId) => navigation.navigate('EntryEditor', {caseId, entryId})}
    />
  );
}
