import {useNavigation} from '@react-navigation/native';
import {Callout} from '../../controls/Callout';
import {Hint} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Box, StyleSheet} from '../../device/plain';
import {confirmGap} from '../../state/ReportActions';
import {words} from '../../wording';
import {CountCaution} from '../common/notices/CountCaution';

const text = words.gaps;
const MOST_SHOWN = 20;

/** The words and the route of the correction that would close a gap. */
function correctionFor({entryId, details, clocks, type, at}, entries) {
  if (clocks) {
    return {name: words.clocks.byHand.text, route: 'CountCheck', params: {setsClocks: true}};
  }
  if (details) {
    return {name: text.correctCase, route: 'CaseDetails'};
  }
  if (entryId) {
    const event = words.events[entries.find(({id}) => id === entryId).type];
    return {name: text.correctEntry(event), route: 'EntryEditor', params: {entryId}};
  }
  return {name: type ? text.add(words.events[type]) : text.addEnding, route: 'EntryEditor', params: {type, at}};
}

function Gap({gap: {kind, sentence, effect, fix, confirmKey}, record}) {
  const navigation = useNavigation();
  const caseId = record.details.id;
  const correction = fix && correctionFor(fix, record.entries);
  return (
    <Callout testID="record-gap" icon="alert" title={sentence} body={effect || null}>
      {confirmKey && (
        <Pill
          single
          testID="confirm-gap"
          text={text.confirm[kind]}
          onTap={() => confirmGap(caseId, confirmKey, true)}
        />
      )}
      {correction && (
        <Pill
          testID="close-gap"
          text={correction.name}
          onTap={() => navigation.navigate(correction.route, {caseId, ...correction.params})}
        />
      )}
    </Callout>
  );
}

const keyOf = ({kind, at}, index) => `${kind}/${at}/${index}`;

/** The gaps in a record, each with the way to close it, and those that the user has confirmed. */
export function GapList({record, gaps, confirmed}) {
  const takeBack = (confirmKey) => confirmGap(record.details.id, confirmKey, false);
  return (
    <Box style={styles.list}>
      {gaps.slice(0, MOST_SHOWN).map((gap, index) =>
        gap.caution ? (
          <Box key={gap.kind} testID="record-gap">
            <CountCaution record={record} />
          </Box>
        ) : (
          <Gap key={keyOf(gap, index)} gap={gap} record={record} />
        ),
      )}
      {gaps.length > MOST_SHOWN && <Hint centred>{text.more(gaps.length - MOST_SHOWN)}</Hint>}
      {confirmed.map(({sentence, confirmKey}) => (
        <Callout key={confirmKey} testID="confirmed-gap" icon="check" title={sentence}>
          <Pill single testID="take-back-gap" text={text.takeBack} onTap={() => takeBack(confirmKey)} />
        </Callout>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  // A Callout brings its own margins.
  list: {marginHorizontal: -12, marginTop: 4, marginBottom: -10},
});
