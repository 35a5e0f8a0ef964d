import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {tickerLength} from '../../catalog/Defaults';
import {Hint} from '../../controls/Label';
import {Panel} from '../../controls/Panel';
import {selfContained} from '../../device/plain';
import {announce} from '../../device/speech';
import {lastLogged, tickerRows} from '../../record/Ticker';
import {usePanel} from '../../state/Panel';
import {useActive, useRecords} from '../../state/Records';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {nameRow, TickerRow} from './TickerRow';

/** The props of each TickerRow, newest first. */
function useRows() {
  const entries = useActive((record) => record.entries);
  const startedAt = useActive((record) => record.details.startedAt);
  const unsavedIds = useRecords((data) => data.unsavedIds);
  const latest = usePanel(useShallow((panel) => lastLogged(entries, panel.undoable)));
  return useMemo(
    () => tickerRows(latest, entries).map((row) => ({...row, startedAt, unsaved: unsavedIds.has(row.entry.id)})),
    [latest, entries, startedAt, unsavedIds],
  );
}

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

const NothingYet = ({style}) => (
  <View style={[shapes.centre, style]}>
    <Hint dense centred size={15}>
      {words.live.noEntries}
    </Hint>
  </View>
);

function TickerRows({metrics: {noteLines, phone, tickerTitled}}) {
  const rows = useRows();
  useAnnouncement(rows);
  if (rows.length === 0) {
    return <NothingYet style={shapes.fill} />;
  }
  return rows.map((row, index) => (
    <TickerRow
      key={row.entry.id}
      {...row}
      lines={noteLines}
      echo={phone && index === 0}
      style={tickerTitled || index > 0 ? styles.row : styles.topRow}
    />
  ));
}

/**
 * The last entries logged on this device. Each has a fifth of the height, so a row's place never
 * depends on another.
 */
export function Ticker({metrics, style}) {
  const {lastEntries} = words.live;
  return (
    <Panel
      role="group"
      aria-label={lastEntries}
      title={metrics.tickerTitled && lastEntries}
      style={[styles.panel, style]}
    >
      <View style={shapes.fill}>
        <View style={[StyleSheet.absoluteFill, selfContained]}>
          <TickerRows metrics={metrics} />
        </View>
      </View>
    </Panel>
  );
}

/** The newest entry alone, which a phone keeps in view. */
export function NewestEntry({metrics: {noteLines, tickerRowHeight}}) {
  const [row] = useRows();
  const style = useMemo(() => ({height: tickerRowHeight}), [tickerRowHeight]);
  return row ? <TickerRow {...row} lines={noteLines} style={style} /> : <NothingYet style={style} />;
}

const height = `${100 / tickerLength}%`;

const styles = StyleSheet.create({
  panel: {paddingHorizontal: 6, paddingBottom: 4},
  row: {height, marginHorizontal: 4, borderTopWidth: 1, borderTopColor: colours.line},
  topRow: {height, marginHorizontal: 4},
});
