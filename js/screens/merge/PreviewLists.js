import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Message} from '../../controls/Message';
import {Panel} from '../../controls/Panel';
import {RowList} from '../../controls/RowList';
import {compareEntries} from '../../record/Entries';
import {useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {BAND_HEIGHT, EntryLine, ListBand, measureLine} from '../common/EntryLine';
import {cautionsIn, marks} from '../common/EntryMarks';
import {conflictHeight, ConflictRow} from './ConflictRow';

const GAP = 12;

/** The plan as the sections that have rows, each `{title, rows}`. */
function sectionsOf({added, conflicts, duplicates}, incoming, details) {
  const cautionsFor = cautionsIn(details, duplicates.flaggedIds);
  const entryRow = (entry) => ({
    key: entry.id,
    entry,
    marks: [entry.deleted && marks.deleted, ...cautionsFor(entry)].filter(Boolean),
  });
  const listedIds = new Set([...added, ...conflicts].map(({id}) => id));
  const skipped = incoming.filter(({id}) => !listedIds.has(id)).sort(compareEntries);
  return [
    {title: words.merge.conflicting, rows: conflicts.map((conflict) => ({key: conflict.id, conflict}))},
    {title: words.merge.added, rows: added.map(entryRow)},
    {title: words.merge.skipped, rows: skipped.map(entryRow)},
  ].filter(({rows}) => rows.length > 0);
}

const banded = (sections) => sections.flatMap(({title, rows}) => [{key: title, band: title}, ...rows]);

function Rows({rows, width, onChoose, ...props}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const view = useMemo(() => ({width, clock24h}), [width, clock24h]);
  const heightOf = useCallback(
    (row) =>
      row.band ? BAND_HEIGHT : row.conflict ? conflictHeight(row.conflict, view) : measureLine(row, view).height,
    [view],
  );
  function renderRow({band, conflict, ...row}) {
    if (band) {
      return <ListBand text={band} />;
    }
    return conflict ? (
      <ConflictRow {...{conflict, view, onChoose}} />
    ) : (
      <View accessible testID="incoming-row" style={shapes.fill}>
        <EntryLine entry={row.entry} marks={row.marks} view={view} />
      </View>
    );
  }
  return <RowList {...{rows, heightOf, renderRow}} {...props} focusable />;
}

/** What the file brings, under `overview`: in two panels where there is room, else in one scrolling list. */
export function PreviewLists({plan, incoming, details, overview, roomy, onChoose}) {
  const {width, height} = useLayout();
  const wide = roomy && width >= 780 && height >= 720 && plan.clockQuestions.length < 2;
  const columns = useMemo(() => {
    const sections = sectionsOf(plan, incoming, details);
    if (!wide || sections.length === 0) {
      return [{rows: banded(sections)}];
    }
    const panels = sections.length > 1 ? [sections.slice(0, 1), sections.slice(1)] : [sections];
    return panels.map(([first, ...rest]) => ({title: first.title, rows: [...first.rows, ...banded(rest)]}));
  }, [plan, incoming, details, wide]);

  if (!columns[0].title) {
    const empty = <Message body={words.merge.nothing} />;
    return <Rows rows={columns[0].rows} width={width} onChoose={onChoose} header={overview} empty={empty} />;
  }
  return (
    <>
      {overview}
      <View style={styles.panels}>
        {columns.map(({title, rows}) => (
          <Panel key={title} title={title} style={styles.panel}>
            <Rows rows={rows} width={(width - GAP) / columns.length - GAP - 2} onChoose={onChoose} />
          </Panel>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panels: {flex: 1, flexDirection: 'row', gap: GAP, padding: GAP, paddingTop: 2},
  panel: {flex: 1, paddingHorizontal: 0, overflow: 'hidden'},
});
