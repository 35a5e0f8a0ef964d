import {memo} from 'react';
import {EventIcon} from '../../controls/EventIcon';
import {Hint, Label} from '../../controls/Label';
import {IconButton} from '../../controls/Pill';
import {Tag, TrainingTag} from '../../controls/Tag';
import {Target} from '../../controls/Target';
import {Box, StyleSheet} from '../../device/plain';
import {Swipe} from '../../device/swipe';
import {durationOf} from '../../record/Cases';
import {toMs} from '../../record/Instants';
import {useTickingNow} from '../../state/Clock';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {showDateAndTime} from '../../time/Dates';
import {showSpan} from '../../time/Display';
import {words} from '../../wording';
import {nameCase} from '../common/parts/CaseName';

const REACH = 120;

const DeleteHint = () => (
  <Box aria-hidden style={styles.behind}>
    <Label strong colour={colours.page}>
      {words.common.delete}
    </Label>
  </Box>
);

/** How a Closed case ended, in words. An older row may not say. */
function endingOf({status, ending}) {
  return status === 'closed' && ending !== undefined && (words.cases.endings[ending] ?? words.cases.noEnding);
}

function Facts({details, clock24h, narrow}) {
  const active = details.status === 'active';
  const now = useTickingNow(active ? toMs(details.startedAt) : null);
  const ending = endingOf(details);
  return (
    <Box style={narrow ? styles.stack : shapes.row}>
      <Box style={[styles.stack, !narrow && shapes.fill]}>
        <Box style={styles.flow}>
          <Label strong size={18} style={shapes.shrink}>
            {showDateAndTime(details.startedAt, clock24h)}
          </Label>
          {details.label && (
            <Label size={narrow ? 16 : 18} style={shapes.shrink}>
              {details.label}
            </Label>
          )}
        </Box>
        <Box style={styles.flow}>
          <Hint size={15} style={shapes.shrink}>
            {`${showSpan(durationOf(details, now))} · ${words.cases.events(details.eventCount)}`}
          </Hint>
          {ending && (
            <Box style={styles.ending}>
              {details.ending && <EventIcon type={details.ending} size={18} />}
              <Label size={15} colour={details.ending ? colours.text : colours.muted} style={shapes.shrink}>
                {ending}
              </Label>
            </Box>
          )}
        </Box>
      </Box>
      <Box style={[styles.tags, narrow ? styles.tagsBeneath : styles.tagsBeside]}>
        {details.cautioned && <Tag testID="counts-not-final" tone="caution" text={words.caution.tag} />}
        {!active && details.unexported && (
          <Tag
            testID="not-exported"
            tone="caution"
            text={details.handedOverAt ? words.cases.changedSinceExport : words.cases.notExported}
          />
        )}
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
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    backgroundColor: colours.page,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 10,
  },
  behind: {width: REACH, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.red},
  stack: {gap: 4},
  flow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 2},
  ending: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4},
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4},
  tagsBeside: {maxWidth: '48%', justifyContent: 'flex-end'},
  tagsBeneath: {paddingTop: 2},
});
