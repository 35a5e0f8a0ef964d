import {useEffect, useMemo, useRef} from 'react';
import {tickerLength} from '../../catalog/Defaults';
import {Hint} from '../../controls/Label';
import {OutlinedSection} from '../../controls/OutlinedSection';
import {Box, selfContained, StyleSheet} from '../../device/plain';
import {announce} from '../../device/speech';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {Correction} from './Correction';
import {nameRow, useCorrectedId, useRows} from './Rows';
import {TickerRow} from './TickerRow';

/** Tells a screen reader of each entry that arrives at the top. */
function useAnnouncement(rows) {
  const known = useRef(rows);
  useEffect(() => {
    const [newest] = rows;
    if (newest && !known.current.some((row) => row.entry.id === newest.entry.id)) {
      announce(words.live.logged(nameRow(newest)));
    }
    known.current = rows;
  }, [rows]);
}

/** The ticker's rows, and the one among them that is being corrected. */
function useAnnouncedRows() {
  const rows = useRows();
  const correctedId = useCorrectedId();
  useAnnouncement(rows);
  return [rows, rows.find(({entry}) => entry.id === correctedId)];
}

const Nothing = ({text, style}) => (
  <Box style={[shapes.centre, style]}>
    <Hint dense centred size={15}>
      {text}
    </Hint>
  </Box>
);

function TabletRows({metrics: {noteLines, tickerTitled}}) {
  const [rows, corrected] = useAnnouncedRows();
  if (rows.length === 0) {
    return <Nothing text={words.live.noEntries} style={shapes.fill} />;
  }
  return (
    <>
      {(corrected ? [corrected] : rows).map((row, index) => (
        <TickerRow
          key={row.entry.id}
          {...row}
          lines={noteLines}
          style={tickerTitled || index > 0 ? styles.fifth : styles.topFifth}
        />
      ))}
      {corrected && <Correction row={corrected} />}
    </>
  );
}

/**
 * The last entries logged on this device. Each has a fifth of the height, so a row's place never depends on another.
 */
export const Ticker = ({metrics, style}) => (
  <OutlinedSection
    role="group"
    aria-label={words.live.lastEntries}
    title={metrics.tickerTitled && words.live.lastEntries}
    style={[styles.panel, style]}
  >
    <Box style={[shapes.fill, shapes.anchor]}>
      <Box style={[StyleSheet.absoluteFill, selfContained]}>
        <TabletRows metrics={metrics} />
      </Box>
    </Box>
  </OutlinedSection>
);

/** The newest entry, which a phone keeps in view, with the children beside it. A correction takes their place. */
export function NewestEntry({metrics: {noteLines, tickerRowHeight}, children}) {
  const [[newest], corrected] = useAnnouncedRows();
  const style = useMemo(() => ({flex: 1, height: tickerRowHeight}), [tickerRowHeight]);
  return (
    <Box style={styles.newest}>
      {corrected ? (
        <Correction compact row={corrected} style={style} />
      ) : (
        <>
          {newest ? (
            <TickerRow key={newest.entry.id} {...newest} lines={noteLines} style={style} />
          ) : (
            <Nothing text={words.live.noEntries} style={style} />
          )}
          {children}
        </>
      )}
    </Box>
  );
}

function EarlierRows({lines}) {
  const rows = useRows().slice(1);
  if (rows.length === 0) {
    return <Nothing text={words.live.noEarlierEntries} style={shapes.fill} />;
  }
  return rows.map((row) => <TickerRow key={row.entry.id} {...row} lines={lines} style={styles.quarter} />);
}

/** The rest of a phone's ticker. */
export const EarlierEntries = ({metrics: {noteLines, tickerHeight}}) => (
  <Box role="group" aria-label={words.live.earlierEntries} style={[selfContained, {height: tickerHeight}]}>
    <EarlierRows lines={noteLines} />
  </Box>
);

const fifth = {height: `${100 / tickerLength}%`, marginHorizontal: 4};

const styles = StyleSheet.create({
  panel: {paddingHorizontal: 6, paddingBottom: 4},
  topFifth: fifth,
  fifth: {...fifth, borderTopWidth: 1, borderTopColor: colours.line},
  quarter: {height: `${100 / (tickerLength - 1)}%`, boxShadow: `0 -1px ${colours.line}`},
  newest: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
