import {ScrollView} from 'react-native';
import {inTimelineOrder} from '../../record/Entries';
import {cautionOf} from '../../record/merge/Caution';
import {useRecords, useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {useBackAction} from '../common/BackAction';
import {CautionCallout} from '../common/CountCaution';
import {EntryLine} from '../common/EntryLine';
import {leave} from '../common/InFront';
import {Screen} from '../common/Screen';
import {Title} from '../common/Title';

/** The entries that put the counts of the case named by `caseId` in doubt. */
export function CountCheckScreen({navigation, route}) {
  const record = useRecords((data) => data.records[route.params.caseId]);
  const view = {width: useLayout().width, clock24h: useSettings((settings) => settings.clock24h)};
  const caution = cautionOf(record);
  const inQuestion = inTimelineOrder(record.entries.filter(({id}) => caution?.entryIds.includes(id)));
  return (
    <Screen details={record.details} lastActions={[useBackAction(() => leave(navigation))]}>
      <Title text={words.caution.check} />
      {caution && <CautionCallout caution={caution} />}
      <ScrollView>
        {inQuestion.map((entry) => (
          <EntryLine key={entry.id} entry={entry} marks={[{text: entry.source}]} view={view} />
        ))}
      </ScrollView>
    </Screen>
  );
}
