import {memo, useMemo, useState} from 'react';
import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {RowList} from '../../controls/RowList';
import {Target} from '../../controls/Target';
import {inTimelineOrder} from '../../record/Entries';
import {toMs} from '../../record/Instants';
import {useRecords, useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {AfterEndNotice} from '../common/AfterEndNotice';
import {EntryLine, ListBand} from '../common/EntryLine';
import {MergeNotices} from './MergeNotices';
import {SummaryPanel} from './SummaryPanel';
import {timelineRows} from './TimelineRows';

const Row = memo(function TimelineRow({row: {band, entry, name, marks}, view, onEdit}) {
  return band ? (
    <ListBand text={band} />
  ) : (
    <Target testID="timeline-row" onTap={() => onEdit(entry.id)}>
      <EntryLine {...{entry, name, marks, view}} />
    </Target>
  );
});

/** The summary and the entries. In a small window the summary scrolls away with them. The children follow it. */
export const TimelineList = memo(function List({record, onEdit, onEditCase, children}) {
  const {details, entries} = record;
  const {width, height, phone} = useLayout();
  const pinned = !phone && height >= 720;
  const {clock24h, deviceName} = useSettings((settings) => settings);
  const unsavedIds = useRecords((data) => data.unsavedIds);
  const ordered = useMemo(() => inTimelineOrder(entries), [entries]);
  const rows = useMemo(
    () => timelineRows({record, ordered, unsavedIds, deviceName}),
    [record, ordered, unsavedIds, deviceName],
  );
  const view = useMemo(() => ({width, clock24h, start: toMs(details.startedAt)}), [width, clock24h, details.startedAt]);
  // During a case, the entry to look at or correct is nearly always one of the last.
  const [opensAtEnd] = useState(details.status === 'active');

  const overview = (
    <>
      <SummaryPanel {...{record, ordered, view}} />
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
        testID="timeline-list"
        rows={rows}
        opensAtEnd={opensAtEnd}
        header={!pinned && overview}
        renderRow={(row) => <Row {...{row, view, onEdit}} />}
        empty={<Message body={words.timeline.empty} />}
      />
    </>
  );
});
