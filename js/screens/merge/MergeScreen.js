import {useMemo} from 'react';
import {Callout} from '../../controls/Callout';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';
import {showEndedCase} from '../common/frame/Routes';
import {usePlanning} from './Planning';
import {PlanScreen} from './PlanScreen';

/** Previews merging `file`, a `{case, entries, part}`, into the case named by `caseId`. */
export function MergeScreen({navigation, route}) {
  const {caseId, file} = route.params;
  const planning = usePlanning(caseId, file, () => {
    // If the merge has closed the case, its Live panel must not stay underneath.
    const closedLive = useRecords.getState().activeId === null && navigation.getState().routes[0].name === 'Live';
    if (closedLive) {
      showEndedCase(navigation, caseId);
    } else if (navigation.isFocused()) {
      navigation.popTo('Timeline', {caseId});
    }
  });
  const {plan, store} = planning;
  const sources = useMemo(
    () => [...new Set((plan.added.length ? plan.added : file.entries).map(({source}) => source))].map(isolated),
    [plan, file],
  );

  const merge = (testID, wording, keepsOne) => ({
    ...wording,
    testID,
    icon: keepsOne ? 'call-merge' : 'content-duplicate',
    onTap: () => store({keepsOne}),
  });
  const storeActions =
    plan.copyIds.size > 0
      ? [
          {...merge('merge-apply-paired', words.merge.keepOne, true), main: true},
          merge('merge-apply', words.merge.keepBoth, false),
        ]
      : [{...merge('merge-apply', words.merge.apply, true), main: true}];
  return (
    <PlanScreen
      {...{planning, storeActions}}
      title={words.merge.title}
      detail={words.merge.detail(sources)}
      cancelTestID="merge-cancel"
      notice={file.part && <Callout testID="file-part" icon="information-outline" {...words.merge.part(file.part)} />}
      emptyText={words.merge.nothing}
    />
  );
}
