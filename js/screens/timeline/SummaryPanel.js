import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Label} from '../../controls/Label';
import {Panel} from '../../controls/Panel';
import {toMs} from '../../record/Instants';
import {summarise} from '../../record/Summary';
import {useTickingNow} from '../../state/Clock';
import {colours} from '../../theme/Colours';
import {showClock, showSpan} from '../../time/Display';
import {words} from '../../wording';
import {PhaseBar} from './PhaseBar';

const MARGIN = 12;
const PADDING = 16;
const MOST_TIMES = 6;

function Figure({title, value, caption, flagged, size, testID, style}) {
  return (
    <View accessible testID={testID} style={[styles.figure, style]}>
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
        {value ?? words.summary.none}
      </Label>
      {caption && (
        <Label centred size={14} colour={flagged ? colours.brown : colours.muted}>
          {caption}
        </Label>
      )}
    </View>
  );
}

export function SummaryPanel({details, ordered, duplicates, drawsBar, view: {width, clock24h}}) {
  const now = useTickingNow(details.status === 'active' ? toMs(details.startedAt) : null);
  const fixedNow = details.status === 'active' ? now : null;
  const summary = useMemo(() => summarise(details, ordered, fixedNow), [details, ordered, fixedNow]);
  const {start, end, shocks, doses, roscs} = summary;
  const size = width < 700 ? 24 : 30;

  function times(entries) {
    const shown = entries.slice(0, MOST_TIMES);
    const clocks = words.summary.at(shown.map(({at}) => showClock(at, clock24h)));
    const caption = entries.length > MOST_TIMES ? words.summary.more(entries.length - MOST_TIMES) : clocks;
    return shown.length ? {value: shown.map(({at}) => showSpan(toMs(at) - start)).join(' · '), caption} : {value: null};
  }

  function count(entries, type) {
    const copies = duplicates.countByType[type];
    const caption = copies ? words.timeline.duplicates(copies) : entries.length === 0 && words.summary.none;
    return {value: entries.length, caption, flagged: Boolean(copies)};
  }

  return (
    <Panel testID="summary" role="region" aria-label={words.summary.title} style={styles.panel}>
      <View style={styles.figures}>
        <Figure
          testID="summary-first-shock"
          title={words.summary.firstShock}
          size={size}
          {...times(shocks.slice(0, 1))}
        />
        <Figure testID="summary-shocks" title={words.summary.shocks} size={size} {...count(shocks, 'shock')} />
        <Figure
          testID="summary-doses"
          title={words.summary.doses}
          size={size}
          {...count(doses, 'adrenaline')}
          style={styles.doses}
        />
        <Figure testID="summary-rosc" title={words.summary.rosc} size={size} {...times(roscs)} style={styles.wide} />
        <Figure testID="summary-total" title={words.summary.total} size={size} value={showSpan(end - start)} />
      </View>
      <View style={styles.bar}>
        {drawsBar && <PhaseBar summary={summary} width={width - 2 * (MARGIN + PADDING + 1)} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 4, marginHorizontal: MARGIN, marginBottom: 10, paddingHorizontal: PADDING, paddingVertical: 12},
  bar: {height: 54},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 10},
  figure: {flexGrow: 1, flexBasis: 88},
  doses: {flexBasis: 114},
  wide: {flexBasis: 170},
  absent: {paddingVertical: 6},
});
