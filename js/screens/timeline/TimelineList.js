import {memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {RowList} from '../../controls/RowList';
import {Target} from '../../controls/Target';
import {inTimelineOrder} from '../../record/Entries';
import {toMs} from '../../record/Instants';
import {duplicatesOf} from '../../record/merge/Caution';
import {useRecords, useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {AfterEndNotice} from '../common/AfterEndNotice';
import {BAND_HEIGHT, EntryLine, ListBand, measureLine} from '../common/EntryLine';
import {MergeNotices} from './MergeNotices';
import {SummaryPanel} from './SummaryPanel';
import {timelineRows} from './TimelineRows';

const FIRST_ROWS = 200;

const Row = memo(function TimelineRow({row: {band, entry, marks}, view, onEdit}) {
  return band ? (
    <ListBand text={band} />
  ) : (
    <Target testID="timeline-row" onTap={() => onEdit(entry.id)} style={shapes.fill}>
      <EntryLine {...{entry, marks, view}} />
    </Target>
  );
});

/** The summary and the entries. In a small window the summary scrolls away with them. */
export const TimelineList = memo(function List({record, onEdit, onEditCase}) {
  const {details, entries} = record;
  const {width, height, phone} = useLayout();
  const pinned = !phone && height >= 720;
  const {clock24h, deviceName} = useSettings((settings) => settings);
  const unsavedIds = useRecords((data) => data.unsavedIds);
  const ordered = useMemo(() => inTimelineOrder(entries), [entries]);
  const duplicates = duplicatesOf(record);
  // The first paint of a long case has only its first rows, and no bar.
  const [moved, setMoved] = useState(false);
  const whole = useDeferredValue(true, ordered.length <= FIRST_ROWS) || moved;
  const listed = useMemo(() => (whole ? ordered : ordered.slice(0, FIRST_ROWS)), [ordered, whole]);
  const rows = useMemo(
    () => timelineRows({record, ordered: listed, unsavedIds, deviceName}),
    [record, listed, unsavedIds, deviceName],
  );
  const view = useMemo(() => ({width, clock24h, start: toMs(details.startedAt)}), [width, clock24h, details.startedAt]);
  const heightOf = useCallback((row) => (row.band ? BAND_HEIGHT : measureLine(row, view).height), [view]);

  // During a case, the entry to look at or correct is nearly always one of the last.
  const list = useRef(null);
  const [opensAt] = useState(details.status === 'active' && whole ? rows.length : 0);
  useEffect(() => {
    if (opensAt > 0) {
      list.current.showRow(opensAt);
    }
  }, [opensAt]);

  const overview = (
    <>
      <SummaryPanel {...{record, details, ordered, duplicates, view}} drawsBar={whole} />
      <AfterEndNotice details={details} entries={ordered}>
        <Pill testID="correct-end" text={words.timeline.correctEnd} onTap={onEditCase} />
      </AfterEndNotice>
      <MergeNotices record={record} />
    </>
  );
  return (
    <>
      {pinned && overview}
      <RowList
        ref={list}
        testID="timeline-list"
        rows={rows}
        heightOf={heightOf}
        onMove={whole ? undefined : () => setMoved(true)}
        header={!pinned && overview}
        renderRow={(row) => <Row {...{row, view, onEdit}} />}
        empty={<Message body={words.timeline.empty} />}
      />
    </>
  );
});
