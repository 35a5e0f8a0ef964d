import {useRef, useState} from 'react';
import {tileRows} from '../../catalog/EventTypes';
import {Label} from '../../controls/Label';
import {Target} from '../../controls/Target';
import {Icon} from '../../device/icons';
import {Box, Scroller, StyleSheet} from '../../device/plain';
import {inChunksOf} from '../../record/Chunks';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {Header} from '../common/header/Header';
import {StorageNotice} from '../common/notices/StorageNotice';
import {EventTile} from './EventTile';
import {QuickPhrases} from './QuickPhrases';
import {recalls} from './Recall';
import {PhoneStrip} from './Strip';
import {EarlierEntries, NewestEntry} from './Ticker';

const Jump = ({toTiles, onTap}) => (
  <Target testID={toTiles ? 'show-tiles' : 'show-last-entries'} onTap={onTap} style={[shapes.centre, styles.jump]}>
    <Icon name={toTiles ? 'view-grid-outline' : 'history'} size={22} color={colours.teal} />
    <Label strong dense size={14} colour={colours.teal}>
      {toTiles ? words.live.showTiles : words.live.showLastEntries}
    </Label>
  </Target>
);

/**
 * Two scrolling columns of tiles, with the earlier entries at their end, one tap away. The header, the strip and the
 * newest entry stay pinned.
 */
export function PhonePanel({metrics, caseId}) {
  const {gap, landscape, dockWidth, tileHeight, plainTileHeight, tickerHeight} = metrics;
  const scroller = useRef(null);
  const [atEntries, setAtEntries] = useState(false);
  const onScroll = ({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) =>
    setAtEntries(contentSize.height - contentOffset.y - layoutMeasurement.height < tickerHeight / 2);
  const jump = () => {
    scroller.current[atEntries ? 'scrollTo' : 'scrollToEnd']({y: 0, animated: false});
    setAtEntries(!atEntries);
  };
  return (
    <Box style={shapes.fill}>
      <Header />
      <Box style={[styles.body, landscape && styles.beside]}>
        <Scroller
          style={[styles.dock, !landscape && shapes.ruled, {width: dockWidth}]}
          contentContainerStyle={[styles.dockContent, {paddingHorizontal: gap}]}
          alwaysBounceVertical={false}
        >
          <PhoneStrip metrics={metrics} notice={<StorageNotice caseId={caseId} />} />
          <NewestEntry metrics={metrics}>
            <Jump toTiles={atEntries} onTap={jump} />
          </NewestEntry>
        </Scroller>
        <Scroller
          ref={scroller}
          testID="tile-scroller"
          onScroll={onScroll}
          style={shapes.fill}
          contentContainerStyle={{gap, paddingHorizontal: gap, paddingTop: gap}}
        >
          {inChunksOf(2, tileRows.flat()).map((types) => (
            <Box
              key={types[0]}
              style={[styles.tiles, {gap, minHeight: types.some(recalls) ? tileHeight : plainTileHeight}]}
            >
              {types.map((type) => (
                <EventTile key={type} type={type} metrics={metrics} style={shapes.fill} />
              ))}
            </Box>
          ))}
          <QuickPhrases metrics={metrics} columns={2} />
          <EarlierEntries metrics={metrics} />
        </Scroller>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, flexDirection: 'column-reverse', borderTopWidth: 1, borderTopColor: colours.line},
  beside: {flexDirection: 'row-reverse'},
  dock: {flexGrow: 0, flexShrink: 0},
  dockContent: {flexGrow: 1, justifyContent: 'center', paddingTop: 6},
  tiles: {flexDirection: 'row'},
  jump: {width: 52, borderRadius: 8},
});
