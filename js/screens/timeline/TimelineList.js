import {memo, useCallback, useMemo} from 'react';
import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {RowList} from '../../controls/RowList';
import {Target} from '../../controls/Target';
import {inTimelineOrder} from '../../record/Entries';
import {toMs} from '../../record/Instants';
import {useRecords, useSettings} from '../../state/Records';
import {heights} from '../../theme/Breakpoints';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {AfterEndNotice} from '../common/notices/AfterEndNotice';
import {EntryLine, ListBand} from '../common/parts/EntryLine';
import {CaseSummary} from './CaseSummary';
import {MergeNotices} from './MergeNotices';
import {describeEntries, timelineRows} from './TimelineRows';

const Row = memo(function TimelineRow({row: {band, entry}, describe, view, onEdit}) {
  return band ? (
    <ListBand text={band} />
  ) : (
    <Target testID="timeline-row" onTap={() => onEdit(entry.id)}>
      <EntryLine {...{entry, view}} {...describe(entry)} />
    </Target>
  );
});

/** The summary and the entries. In a small window the summary scrolls away with them. The children follow it. */
export const TimelineList = memo(function List({record, onEdit, onEditCase, children}) {
  const {details, entries} = record;
  const {width, height, phone} = useLayout();
  const pinned = !phone && height >= heights.pinnedParts;
  const {clock24h, deviceName} = useSettings((settings) => settings);
  const unsavedIds = useRecords((data) => data.unsavedIds);
  const ordered = useMemo(() => inTimelineOrder(entries), [entries]);
  const rows = useMemo(() => timelineRows(details.startedAt, ordered), [details.startedAt, ordered]);
  const describe = useMemo(
    () => describeEntries({record, ordered, unsavedIds, deviceName}),
    [record, ordered, unsavedIds, deviceName],
  );
  const view = useMemo(() => ({width, clock24h, start: toMs(details.startedAt)}), [width, clock24h, details.startedAt]);
  const renderRow = useCallback((row) => <Row {...{row, describe, view, onEdit}} />, [describe, view, onEdit]);

  const overview = (
    <>
      <CaseSummary {...{record, ordered, view}} />
      <AfterEndNotice details={details} entries={ordered}>
        <Pill testID="correct-end" text={words.timeline.correctEnd} onTap={onEditCase} />
      </AfterEndNotice>
      <MergeNotices record={record} />
      {children}
    </>
  );
  return (
    <>
      {pinned && overview}
      <RowList
        // End case shows the Timeline before the case's end is stored.
        key={details.status}
        testID="timeline-list"
        rows={rows}
        // During a case, the entry to look at or correct is nearly always one of the last.
        opensAtEnd={details.status === 'active'}
        header={!pinned && overview}
        renderRow={renderRow}
        empty={<Message body={words.timeline.empty} />}
      />
    </>
  );
});
