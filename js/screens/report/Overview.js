import {memo} from 'react';
import {Hint, Label} from '../../controls/Label';
import {Heading} from '../../controls/OutlinedSection';
import {Tag} from '../../controls/Tag';
import {Drawing} from '../../device/drawing';
import {Box, StyleSheet} from '../../device/plain';
import {widths} from '../../theme/Breakpoints';
import {colours} from '../../theme/Colours';
import {fonts, shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {drawChart} from '../common/document/Chart';
import {afterLead, BETWEEN_ITEMS} from '../common/document/Facts';
import {GapList} from './GapList';
import {MARGIN} from './ReportRow';

const {sections} = words.report;
const SHORT_ITEM = 32;
// More than a real arrest has of anything.
const MOST_ITEMS = 60;
const TILE_GAP = 8;

const Section = ({title, testID, children}) => (
  <Box testID={testID} style={styles.section}>
    <Box style={styles.heading}>
      <Heading>{title}</Heading>
    </Box>
    {children}
  </Box>
);

const unbroken = (item) => (item.length <= SHORT_ITEM ? item.replace(/ /g, '\u00a0') : item);

const shownOf = (items) =>
  items
    .slice(0, MOST_ITEMS)
    .map(unbroken)
    .concat(items.length > MOST_ITEMS ? words.report.moreItems(items.length - MOST_ITEMS) : []);

const Fact = ({fact, narrow}) => (
  <Box style={!narrow && styles.fact}>
    <Label colour={colours.muted} size={narrow ? 14 : 16} style={!narrow && styles.factName}>
      {fact.name}
    </Label>
    <Label leading="loose" style={!narrow && shapes.fill}>
      {fact.lead && <Label strong>{fact.lead}</Label>}
      {afterLead(fact) + shownOf(fact.items).join(BETWEEN_ITEMS)}
    </Label>
  </Box>
);

const MeasureTile = ({tile: {testID, name, value, absent, definition}, width}) => (
  <Box accessible testID={testID} style={[styles.tile, {width}]}>
    <Label size={15}>{name}</Label>
    <Label strong size={absent ? 17 : 22} colour={absent ? colours.muted : colours.text} style={styles.value}>
      {value}
    </Label>
    <Hint>{definition}</Hint>
  </Box>
);

/** All of the report that comes before its entries. */
export const Overview = memo(function ReportOverview({record, content, width}) {
  const {heading, training, label, span, origin, gaps, confirmed, handover, measures, footnote} = content;
  const room = width - 2 * MARGIN;
  const facts = (list) => list.map((fact) => <Fact key={fact.name} fact={fact} narrow={room < widths.rowOnOneLine} />);
  const tilesInRow = room < widths.fourColumns ? 2 : 4;
  // A browser's scroll bar may take some of the row.
  const tileWidth = `${100 / tilesInRow - (100 * TILE_GAP) / room}%`;
  const {svg} = drawChart(content, {width: room, textSize: 14, fontFamily: fonts.regular});
  return (
    <Box style={styles.overview}>
      <Box style={styles.head}>
        <Box style={shapes.wrap}>
          <Label strong size={24}>
            {heading}
          </Label>
          {training !== '' && <Tag tone="training" text={training} />}
        </Box>
        {label !== '' && <Label strong>{label}</Label>}
        <Label>{span}</Label>
        <Label colour={colours.muted}>{origin}</Label>
      </Box>
      {gaps.length + confirmed.length > 0 && (
        <Section title={sections.gaps}>
          <GapList {...{record, gaps, confirmed}} />
        </Section>
      )}
      <Section title={sections.handover} testID="report-handover">
        {facts(handover)}
      </Section>
      <Section title={sections.course}>
        <Drawing testID="report-chart" svg={svg.source} name={words.chart.name} />
        <Hint>{words.chart.legend}</Hint>
      </Section>
      <Section title={sections.measures}>
        <Box style={styles.tiles}>
          {measures.tiles.map((tile) => (
            <MeasureTile key={tile.name} tile={tile} width={tileWidth} />
          ))}
        </Box>
        {facts(measures.facts)}
        <Hint>{measures.method}</Hint>
      </Section>
      <Section title={sections.entries}>{footnote !== '' && <Hint>{footnote}</Hint>}</Section>
    </Box>
  );
});

const styles = StyleSheet.create({
  overview: {gap: 18, paddingHorizontal: MARGIN, paddingBottom: 6},
  head: {gap: 4},
  section: {gap: 6},
  heading: {paddingBottom: 4, borderBottomWidth: 1, borderBottomColor: colours.outline},
  fact: {flexDirection: 'row', alignItems: 'baseline', gap: 10},
  factName: {width: 156},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, paddingVertical: 4},
  tile: {flexGrow: 1, gap: 2, padding: 10, borderWidth: 1, borderColor: colours.outline, borderRadius: 10},
  value: {minHeight: 28},
});
