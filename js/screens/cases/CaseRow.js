import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Hint, Label} from '../../controls/Label';
import {IconButton} from '../../controls/Pill';
import {Tag, TrainingTag} from '../../controls/Tag';
import {Target} from '../../controls/Target';
import {Swipe} from '../../device/swipe';
import {Box} from '../../device/plain';
import {durationOf} from '../../record/Cases';
import {toMs} from '../../record/Instants';
import {useTickingNow} from '../../state/Clock';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {showDateAndTime, showSpan} from '../../time/Display';
import {words} from '../../wording';
import {nameCase} from '../common/Naming';

const REACH = 120;

const DeleteHint = () => (
  <Box aria-hidden style={styles.behind}>
    <Label strong colour={colours.page}>
      {words.common.delete}
    </Label>
  </Box>
);

function Facts({details, clock24h, narrow}) {
  const active = details.status === 'active';
  const now = useTickingNow(active ? toMs(details.startedAt) : null);
  return (
    <Box style={narrow ? styles.stacked : shapes.row}>
      <Box style={[styles.names, !narrow && shapes.fill]}>
        <Label strong size={18} lines={1}>
          {showDateAndTime(details.startedAt, clock24h)}
        </Label>
        {details.label && <Label lines={1}>{details.label}</Label>}
      </Box>
      <Box style={shapes.row}>
        <Hint size={narrow ? 14 : 16} lines={1} style={shapes.shrink}>
          {`${showSpan(durationOf(details, now))} · ${words.cases.events(details.eventCount)}`}
        </Hint>
        {details.training && <TrainingTag />}
        <Tag tone={active ? 'active' : 'plain'} text={words.common[details.status]} />
      </Box>
    </Box>
  );
}

export const CaseRow = memo(function Row({details, clock24h, narrow, onOpen, onDelete}) {
  const name = details.unreadable ? words.cases.unreadable : nameCase(details, clock24h);
  return (
    <Swipe behind={<DeleteHint />} reach={REACH} onSwipe={() => onDelete(details, name)}>
      <Box style={styles.row}>
        <Target testID="case-row" onTap={() => onOpen(details)} style={styles.target}>
          {details.unreadable ? (
            <>
              <Label strong size={18} colour={colours.brown}>
                {name}
              </Label>
              <Hint>{words.cases.unreadableHint}</Hint>
            </>
          ) : (
            <Facts {...{details, clock24h, narrow}} />
          )}
        </Target>
        <IconButton
          testID="delete-case"
          icon="delete-outline"
          colour={colours.muted}
          name={words.cases.deleteCase(name)}
          onTap={() => onDelete(details, name)}
        />
      </Box>
    </Swipe>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    backgroundColor: colours.page,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  target: {flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 14, paddingRight: 6},
  behind: {width: REACH, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.red},
  stacked: {gap: 4},
  names: {gap: 2},
});
