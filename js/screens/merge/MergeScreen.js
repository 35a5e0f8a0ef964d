import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Callout} from '../../controls/Callout';
import {withProgress} from '../../controls/Progress';
import {StatusCard} from '../../controls/StatusCard';
import {tell} from '../../controls/Toasts';
import {applyMerge, planFor} from '../../state/MergeActions';
import {useRecords} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {AfterEndNotice} from '../common/AfterEndNotice';
import {isLarge, refuse} from '../common/FileFlows';
import {leave} from '../common/InFront';
import {useOneAtATime} from '../common/OneAtATime';
import {Screen} from '../common/Screen';
import {Title} from '../common/Title';
import {ClockQuestion, MoveByHand} from './ClockQuestions';
import {PreviewLists} from './PreviewLists';

function Counts({plan}) {
  const {width} = useLayout();
  const counts = [
    ['merge-new', words.merge.added, plan.added.length],
    ['merge-skipped', words.merge.skipped, plan.skippedCount],
    ['merge-conflicts', words.merge.conflicting, plan.conflicts.length],
    ['merge-flagged', words.merge.flagged, plan.duplicates.count],
  ];
  return (
    <View style={styles.counts}>
      {counts.map(([valueTestID, title, value]) => (
        <StatusCard
          key={title}
          {...{valueTestID, title, value}}
          size={width < 700 ? 26 : 38}
          style={[styles.count, width < 600 && styles.half]}
        />
      ))}
    </View>
  );
}

/** Previews merging a file's entries, `incoming`, into the case named by `caseId`. */
export function MergeScreen({navigation, route}) {
  const {caseId, incoming} = route.params;
  const current = useRecords((data) => data.records[caseId]);
  const [decisions, setDecisions] = useState({versions: {}, moves: {}});
  const [byHand, setByHand] = useState(false);
  // The preview holds still once Merge is tapped, or it would plan again against the merged record.
  const [merging, setMerging] = useState(null);
  const record = merging ?? current;
  const plan = useMemo(() => planFor(record, incoming, decisions), [record, incoming, decisions]);
  const sources = useMemo(
    () => [...new Set((plan.added.length ? plan.added : incoming).map(({source}) => source))],
    [plan, incoming],
  );

  const large = isLarge(incoming, record.entries);
  const decide = useCallback(
    (kind, key, value) =>
      withProgress(words.files.comparing, large, () =>
        setDecisions((all) => ({...all, [kind]: {...all[kind], [key]: value}})),
      ),
    [large],
  );
  const chooseVersion = useCallback((entryId, side) => decide('versions', entryId, side), [decide]);
  const move = (source, moveMs) => decide('moves', source, moveMs);

  const merge = useOneAtATime(async () => {
    setMerging(record);
    const apply = () => applyMerge({preview: {record, plan}, incoming, decisions, describeMove: words.clocks.note});
    try {
      await withProgress(words.files.saving, large, apply);
    } catch {
      setMerging(null);
      refuse(words.files.notStored);
      return;
    }
    tell(words.merge.merged(plan.added.length, plan.conflicts.filter(({chosen}) => chosen === 'incoming').length));
    if (navigation.isFocused()) {
      navigation.popTo('Timeline', {caseId});
    }
  });

  const clocks = {
    text: words.clocks.byHand,
    short: words.clocks.byHandShort,
    icon: 'clock-alert-outline',
    testID: 'clock-by-hand',
    onTap: () => setByHand(!byHand),
  };
  const lastActions = [
    {
      text: words.merge.apply,
      icon: 'call-merge',
      testID: 'merge-apply',
      onTap: merge,
      main: true,
      mainOnBar: true,
      disabled: plan.unanswered || merging !== null,
    },
    {
      text: words.common.cancel,
      icon: 'close',
      testID: 'merge-cancel',
      onTap: () => leave(navigation),
      disabled: merging !== null,
    },
  ];
  const overview = (
    <>
      <Counts plan={plan} />
      {plan.clockQuestions.map((question) => (
        <ClockQuestion
          key={question.source}
          question={question}
          decidedMs={decisions.moves[question.source]}
          onMove={move}
        />
      ))}
      {plan.caseClockMoveMs !== 0 && (
        <Callout
          testID="start-stays"
          icon="clock-alert-outline"
          title={words.clocks.startStays}
          body={words.clocks.startStaysBody(plan.caseClockMoveMs)}
        />
      )}
      <AfterEndNotice details={record.details} entries={plan.added} />
      {byHand &&
        plan.movableSources.map((movable) => <MoveByHand key={movable.source} movable={movable} onMove={move} />)}
    </>
  );
  return (
    <Screen details={record.details} actions={plan.movableSources.length > 0 ? [clocks] : []} lastActions={lastActions}>
      <Title
        text={words.merge.title}
        detail={plan.unanswered ? words.merge.answerFirst : words.merge.detail(sources)}
      />
      <PreviewLists {...{plan, incoming, overview}} details={record.details} onChoose={chooseVersion} roomy={!byHand} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 12},
  count: {flex: 1, paddingVertical: 10},
  half: {minWidth: '40%', paddingVertical: 4},
});
