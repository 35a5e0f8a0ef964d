import {useMemo} from 'react';
import {Hint, Label} from '../../controls/Label';
import {OutlinedSection} from '../../controls/OutlinedSection';
import {Box, StyleSheet} from '../../device/plain';
import {useOnceShown} from '../../device/stack/Showing';
import {summariserOf} from '../../record/Summary';
import {useTickingNow} from '../../state/Clock';
import {widths} from '../../theme/Breakpoints';
import {colours} from '../../theme/Colours';
import {useRoomForText} from '../../theme/TextScale';
import {dayOf, showDayAndClock} from '../../time/Dates';
import {showClock, showElapsed, showSpan} from '../../time/Display';
import {wholeSecondOf} from '../../time/Seconds';
import {words} from '../../wording';
import {PhaseBar} from './PhaseBar';

const MARGIN = 12;
const PADDING = 16;
const MOST_TIMES = 4;
const text = words.summary;

function Figure({title, value, absent = text.none, caption, flagged, size, testID, width = 64, style}) {
  return (
    <Box accessible testID={testID} style={[useRoomForText(width), style]}>
      <Label strong centred size={14}>
        {title}
      </Label>
      <Label
        strong
        centred
        size={value === null ? 16 : size}
        colour={value === null ? colours.muted : colours.text}
        style={value === null && styles.absent}
      >
        {value ?? absent}
      </Label>
      {caption && (
        <Label centred size={14} colour={flagged ? colours.brown : colours.muted}>
          {caption}
        </Label>
      )}
    </Box>
  );
}

export function CaseSummary({record, ordered, view: {width, clock24h}}) {
  const active = record.details.status === 'active';
  const ticking = useTickingNow(active ? wholeSecondOf(record.details.startedAt) : null);
  const now = active ? wholeSecondOf(ticking) : null;
  const summaryAt = useMemo(() => summariserOf(record, ordered), [record, ordered]);
  const summary = useMemo(() => summaryAt(now), [summaryAt, now]);
  // The bar follows the first paint, in a place that is kept for it.
  const charted = useOnceShown(summary);
  const {start, end, events, roscs, doubts, gaps, arrestTime} = summary;
  const size = width < widths.sideBySide ? 22 : 28;
  const showEdge = dayOf(start) === dayOf(end) ? showClock : showDayAndClock;

  function times(moments) {
    const shown = moments.slice(0, MOST_TIMES);
    const elapsed = shown.map(({at}) => showElapsed(start, at));
    const value = shown.map(({at}) => showClock(at, clock24h).replace(' ', '\u00a0')).join(' · ');
    return value ? {value, caption: text.times(elapsed, moments.length - shown.length)} : {value: null};
  }

  function count(type) {
    const value = events(type).length;
    const flagged = doubts(type);
    const doubt = gaps.some((gap) => gap.kind === 'repeat' && gap.type === type) ? text.repeated : text.notFinal;
    return {value, flagged, caption: flagged ? doubt : value === 0 && text.none};
  }

  const inArrest =
    arrestTime === null
      ? {value: null, absent: text.withheld, caption: text.seeReport, flagged: true}
      : {value: showSpan(arrestTime), caption: active && text.soFar};
  const figures = {
    'first-shock': {title: text.firstShock, ...times(events('shock').slice(0, 1)), style: styles.clock},
    shocks: {title: text.shocks, ...count('shock')},
    doses: {title: text.doses, ...count('adrenaline'), width: 114},
    rosc: {title: text.rosc, ...times(roscs), style: roscs.length > 1 ? styles.clocks : styles.clock},
    'arrest-time': {title: text.arrestTime, ...inArrest, width: 96},
    total: {title: text.total, value: showSpan(end - start), caption: active && text.soFar, width: 96},
  };
  return (
    <OutlinedSection testID="summary" role="region" aria-label={text.title} style={styles.panel}>
      <Box style={styles.figures}>
        {Object.entries(figures).map(([id, figure]) => (
          <Figure key={id} testID={`summary-${id}`} size={size} {...figure} />
        ))}
      </Box>
      <Box style={styles.bar}>
        {charted && <PhaseBar summary={charted} width={width - 2 * (MARGIN + PADDING + 1)} />}
      </Box>
      <Box style={styles.edges}>
        <Hint testID="summary-start" style={styles.start}>
          {text.start(showEdge(start, clock24h))}
        </Hint>
        <Hint testID="summary-end" style={styles.end}>
          {active ? words.common.active : text.end(showEdge(end, clock24h))}
        </Hint>
      </Box>
    </OutlinedSection>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 4, marginHorizontal: MARGIN, marginBottom: 10, paddingHorizontal: PADDING, paddingVertical: 10},
  bar: {height: 54},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 10},
  clock: {flexBasis: 'auto', minWidth: 96},
  clocks: {flexBasis: 'auto', flexShrink: 1},
  absent: {paddingVertical: 5},
  edges: {flexDirection: 'row', gap: 12},
  start: {flex: 1},
  end: {flex: 1, textAlign: 'right'},
});
