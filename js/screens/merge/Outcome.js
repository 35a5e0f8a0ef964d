import {memo} from 'react';
import {Hint, Label} from '../../controls/Label';
import {StatusCard} from '../../controls/StatusCard';
import {Box, StyleSheet} from '../../device/plain';
import {inTimelineOrder} from '../../record/Entries';
import {isConfirmed} from '../../record/measures/Gaps';
import {surplusOf} from '../../record/merge/Caution';
import {countOf, countsOf} from '../../record/merge/Counts';
import {repeatsIn} from '../../record/Summary';
import {widths} from '../../theme/Breakpoints';
import {colours} from '../../theme/Colours';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';

function hasRepeat({entries, details, copyIds}, type) {
  const kept = entries.filter((entry) => entry.type === type && !copyIds.has(entry.id));
  return repeatsIn(inTimelineOrder(kept)).some((gap) => !isConfirmed(gap, details));
}

function CountCard({type, count, plan, narrow}) {
  const {record, file} = plan.comparison;
  const isInDoubt = plan.caution?.reason === 'clocks' || plan.caution?.types.includes(type) || hasRepeat(plan, type);
  const here = countOf(record.entries, type);
  return (
    <Box accessible testID={`outcome-${type}`} style={[shapes.card, styles.outcome, isInDoubt && styles.inDoubt]}>
      <Label strong centred dense size={14}>
        {words.merge.counted[type]}
      </Label>
      <Label strong dense size={narrow ? 30 : 38}>
        {count}
        <Label
          strong={isInDoubt}
          dense
          size={14}
        >{` ${isInDoubt ? words.caution.notFinal : words.merge.afterwards}`}</Label>
      </Label>
      <Hint centred dense colour={isInDoubt ? colours.text : colours.muted}>
        {file ? words.merge.inEach(here, countOf(file.entries, type), narrow) : words.merge.countedNow(here)}
      </Hint>
    </Box>
  );
}

/** The shocks and doses after the main button, beside those in each record, and then what the file holds. */
export const Outcome = memo(function Counts({plan}) {
  const {width} = useLayout();
  const narrow = width < widths.textBesideControls;
  const tallies = [
    ['merge-new', words.merge.added, plan.added.length],
    ['merge-skipped', words.merge.skipped, plan.skipped.length],
    ['merge-conflicts', words.merge.conflicting, plan.conflicts.length + plan.detailConflicts.length],
    ['merge-flagged', words.merge.flagged, surplusOf(plan.pairs.filter(({isParted}) => !isParted))],
  ];
  return (
    <Box style={[styles.whole, width >= widths.sideBySide && styles.beside]}>
      <Box
        role="group"
        aria-label={words.merge.outcome}
        style={[styles.row, width >= widths.sideBySide && styles.wider]}
      >
        {countsOf(plan.entries, plan.copyIds).map((counted) => (
          <CountCard key={counted.type} {...counted} plan={plan} narrow={narrow} />
        ))}
      </Box>
      {plan.comparison.file && (
        <Box style={[styles.row, styles.tallies, width >= widths.sideBySide && styles.narrower]}>
          {tallies.map(([valueTestID, title, value]) => (
            <StatusCard
              key={title}
              {...{valueTestID, title, value}}
              size={20}
              style={[styles.tally, (narrow || width >= widths.sideBySide) && styles.half]}
            />
          ))}
        </Box>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  whole: {gap: 10, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 12},
  beside: {flexDirection: 'row'},
  row: {flexDirection: 'row', gap: 10},
  wider: {flex: 5},
  narrower: {flex: 3},
  outcome: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 6},
  inDoubt: {backgroundColor: colours.sand},
  tallies: {flexWrap: 'wrap', gap: 6},
  tally: {flex: 1, boxShadow: 'none', backgroundColor: colours.section},
  half: {minWidth: '40%'},
});
