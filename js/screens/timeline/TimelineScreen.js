import {useDeferredValue} from 'react';
import {IconButton, Pill} from '../../controls/Pill';
import {useSteady} from '../../controls/Steady';
import {StyleSheet} from '../../device/plain';
import {useIsInFront} from '../../device/stack';
import {reopenCase} from '../../state/CaseActions';
import {useRecords, useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {showDateAndTime} from '../../time/Dates';
import {words} from '../../wording';
import {isolated} from '../../wording/Isolation';
import {useBrowserPrint} from '../common/flows/BrowserPrint';
import {askToMakeWay} from '../common/flows/EndCase';
import {nextDrillAction} from '../common/flows/NextDrill';
import {useOneAtATime} from '../common/flows/OneAtATime';
import {useBackAction} from '../common/frame/BackAction';
import {showCases, showLive} from '../common/frame/Routes';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {exportFile, mergeFile} from './CaseFiles';
import {TimelineList} from './TimelineList';

export function TimelineScreen({navigation, route}) {
  const {caseId} = route.params;
  const stored = useRecords((data) => data.records[caseId]);
  // A change that is made from another screen is drawn as that screen closes, and not once before it and once after.
  const deferred = useDeferredValue(stored);
  const record = useIsInFront() ? stored : deferred;
  const clock24h = useSettings((settings) => settings.clock24h);
  const {phone} = useLayout();
  const {details} = record;
  const active = details.status === 'active';
  const text = words.timeline;

  useBrowserPrint(caseId);
  const edit = useSteady((entryId) => navigation.navigate('EntryEditor', {caseId, entryId}));
  const editCase = useSteady(() => navigation.navigate('CaseDetails', {caseId}));
  const exportJson = useOneAtATime(() => exportFile(record));
  const reopen = useOneAtATime(async (at) => {
    if (await askToMakeWay(navigation, at)) {
      await reopenCase(caseId, at);
      showLive(navigation);
    }
  });

  const nextDrill = nextDrillAction(navigation, details);
  const actions = [
    {
      text: words.report.title,
      icon: 'file-document-outline',
      testID: 'open-report',
      onTap: () => navigation.navigate('Report', {caseId}),
    },
    {text: text.addEntry, short: text.addShort, icon: 'plus', testID: 'add-entry', onTap: () => edit(null)},
    {
      text: text.mergeFile,
      short: text.mergeShort,
      icon: 'call-merge',
      testID: 'merge-file',
      single: true,
      onTap: () => mergeFile(navigation, details),
    },
    {
      text: text.exportJson,
      short: text.exportShort,
      icon: 'export-variant',
      testID: 'export-json',
      single: true,
      onTap: exportJson,
    },
    !active && {
      text: text.reopen,
      short: text.reopenShort,
      icon: 'lock-open-outline',
      testID: 'reopen-case',
      onTap: reopen,
    },
    // A phone's bar has no room for Next drill, which stands under the summary there.
    !phone && nextDrill,
  ];
  const back = useBackAction(
    () => (active ? showLive : showCases)(navigation),
    active ? {text: words.common.live, short: text.liveShort} : {text: words.common.cases},
  );
  const facts = [
    phone && details.label && isolated(details.label),
    showDateAndTime(details.startedAt, clock24h),
    words.common[details.status],
  ];

  return (
    <Screen details={details} actions={actions.filter(Boolean)} lastActions={[back]}>
      <Title text={text.title} detail={facts.filter(Boolean).join(' · ')}>
        <IconButton testID="edit-case" icon="pencil-outline" name={words.cases.editDetails} onTap={editCase} />
      </Title>
      <TimelineList record={record} onEdit={edit} onEditCase={editCase}>
        {phone && nextDrill && <Pill {...nextDrill} style={styles.nextDrill} />}
      </TimelineList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nextDrill: {marginHorizontal: 12, marginBottom: 10},
});
