import {quickPhraseCount} from '../../catalog/Defaults';
import {tileRows} from '../../catalog/EventTypes';
import {Box, StyleSheet} from '../../device/plain';
import {UnscrolledArea} from '../../device/touch';
import {shapes} from '../../theme/Shapes';
import {Header} from '../common/header/Header';
import {EventTile} from './EventTile';
import {QuickPhrases} from './QuickPhrases';
import {TabletStrip} from './Strip';
import {Ticker} from './Ticker';

/** The tiles, with the strip under the row that holds Shock. ROSC takes the width that its row has spare. */
function Grid({metrics}) {
  const {gap, tileWidth} = metrics;
  const column = {width: tileWidth};
  const [first, ...others] = tileRows.map((types) => (
    <Box key={types[0]} style={[styles.tiles, {gap}]}>
      {types.map((type) => (
        <EventTile key={type} type={type} metrics={metrics} style={type === 'rosc' ? shapes.fill : column} />
      ))}
    </Box>
  ));
  return (
    <Box style={[shapes.fill, {gap}]}>
      {first}
      <TabletStrip metrics={metrics} />
      {others}
    </Box>
  );
}

/** The whole panel in one view, with no scrolling. */
export function TabletPanel({metrics}) {
  const {gap, landscape, tickerWidth, tickerHeight} = metrics;
  const body = [shapes.fill, {gap, paddingHorizontal: gap, paddingBottom: gap}];
  const ticker = <Ticker metrics={metrics} style={{width: tickerWidth}} />;
  return (
    <UnscrolledArea style={shapes.fill}>
      <Header />
      {landscape ? (
        <Box style={body}>
          <Box style={[styles.tiles, {gap}]}>
            <Grid metrics={metrics} />
            {ticker}
          </Box>
          <QuickPhrases metrics={metrics} columns={quickPhraseCount} />
        </Box>
      ) : (
        <Box style={body}>
          <Grid metrics={metrics} />
          <Box style={[styles.lower, {gap, height: tickerHeight}]}>
            <QuickPhrases metrics={metrics} columns={2} style={shapes.fill} />
            {ticker}
          </Box>
        </Box>
      )}
    </UnscrolledArea>
  );
}

const styles = StyleSheet.create({
  tiles: {flex: 1, flexDirection: 'row'},
  lower: {flexDirection: 'row'},
});
