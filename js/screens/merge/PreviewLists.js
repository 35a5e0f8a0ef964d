import {createElement, useMemo} from 'react';
import {Message} from '../../controls/Message';
import {OutlinedSection} from '../../controls/OutlinedSection';
import {RowList} from '../../controls/RowList';
import {Target} from '../../controls/Target';
import {Box, StyleSheet} from '../../device/plain';
import {compareEntries} from '../../record/Entries';
import {countedTypes} from '../../record/merge/Pairs';
import {useSettings} from '../../state/Records';
import {heights, widths} from '../../theme/Breakpoints';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {EntryLine, ListBand} from '../common/parts/EntryLine';
import {cautionsIn, marks} from '../common/parts/EntryMarks';
import {clockQuestionsOf} from './ClockQuestions';
import {ConflictRow} from './ConflictRow';
import {DetailRow} from './DetailRow';
import {PairRow} from './PairRow';
import {recorderName} from './RecorderNames';

const GAP = 12;

const withRows = (sections) => sections.filter(({rows}) => rows.length > 0);
const rowsOf = (kind, items, keyOf) => items.map((item) => ({key: `${kind} ${keyOf(item)}`, kind, item}));
const entryRows = (kind, entries) => rowsOf(kind, entries, ({id}) => id);

/** What the user may decide, as `{title, rows}`. A choice moves no row. */
function sectionsToCheck({detailConflicts, conflicts, pairs, unaccounted}) {
  const pairRows = (isWanted) => rowsOf('pair', pairs.filter(isWanted), ({key}) => key);
  const isCounted = ({type}) => countedTypes.includes(type);
  return withRows([
    {
      title: words.merge.conflicting,
      rows: [...rowsOf('detail', detailConflicts, ({field}) => field), ...entryRows('conflict', conflicts)],
    },
    {title: words.pairs.toDecide, rows: pairRows(({doubt}) => doubt)},
    {title: words.caution.inQuestion, rows: entryRows('inQuestion', [...unaccounted].sort(compareEntries))},
    {title: words.pairs.counted, rows: pairRows((pair) => !pair.doubt && isCounted(pair))},
    {title: words.pairs.others, rows: pairRows((pair) => !pair.doubt && !isCounted(pair))},
  ]);
}

const sectionsOfFile = ({added, skipped}) =>
  withRows([
    {title: words.merge.added, rows: entryRows('incoming', added)},
    {title: words.merge.skipped, rows: entryRows('incoming', skipped)},
  ]);

const banded = (sections) => sections.flatMap(({title, rows}) => [{key: title, kind: 'band', item: title}, ...rows]);

const Band = ({item}) => <ListBand text={item} />;

function InQuestionRow({item: entry, view, onEdit}) {
  const [Holder, access] = onEdit ? [Target, {onTap: () => onEdit(entry.id)}] : [Box, {accessible: true}];
  return (
    <Holder testID="in-question-row" {...access}>
      <EntryLine entry={entry} marks={[{text: recorderName(entry)}]} view={view} />
    </Holder>
  );
}

const IncomingRow = ({item: entry, view, cautionsFor}) => (
  <Box accessible testID="incoming-row">
    <EntryLine
      entry={entry}
      marks={[entry.deleted && marks.deleted, ...cautionsFor(entry)].filter(Boolean)}
      view={view}
    />
  </Box>
);

const rowTypes = {
  band: Band,
  detail: DetailRow,
  conflict: ConflictRow,
  pair: PairRow,
  inQuestion: InQuestionRow,
  incoming: IncomingRow,
};

function Rows({plan, width, onChoose, onEdit, ...props}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const renderRow = useMemo(() => {
    const shared = {view: {width, clock24h}, cautionsFor: cautionsIn(plan.details, plan.flaggedIds), onChoose, onEdit};
    return ({kind, item}) => createElement(rowTypes[kind], {item, ...shared});
  }, [plan, width, clock24h, onChoose, onEdit]);
  return <RowList {...props} renderRow={renderRow} focusable />;
}

/**
 * A plan's rows under `overview`: what to check beside what the file holds where there is room, else in one scrolling
 * list. With `onEdit`, an entry in question can be tapped.
 */
export function PreviewLists({plan, overview, emptyText, ...handlers}) {
  const {width, height} = useLayout();
  const wide = width >= widths.sideBySide && height >= heights.pinnedParts && clockQuestionsOf(plan).length < 2;
  const columns = useMemo(() => {
    const sides = [sectionsToCheck(plan), sectionsOfFile(plan)];
    return wide && plan.comparison.file && sides.flat().length > 0
      ? sides
          .filter((side) => side.length > 0)
          .map(([first, ...rest]) => ({title: first.title, rows: [...first.rows, ...banded(rest)]}))
      : [{rows: banded(sides.flat())}];
  }, [plan, wide]);

  if (!columns[0].title) {
    return (
      <Rows
        {...handlers}
        {...{plan, width}}
        rows={columns[0].rows}
        header={overview}
        empty={<Message body={emptyText} />}
      />
    );
  }
  return (
    <>
      {overview}
      <Box style={styles.panels}>
        {columns.map(({title, rows}) => (
          <OutlinedSection key={title} title={title} style={styles.panel}>
            <Rows {...handlers} {...{plan, rows}} width={(width - GAP) / columns.length - GAP - 2} />
          </OutlinedSection>
        ))}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  panels: {flex: 1, flexDirection: 'row', gap: GAP, padding: GAP, paddingTop: 2},
  panel: {flex: 1, paddingHorizontal: 0, overflow: 'hidden'},
});
