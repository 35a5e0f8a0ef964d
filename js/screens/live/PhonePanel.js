import {ScrollView, StyleSheet, View} from 'react-native';
import {tileRows} from '../../catalog/EventTypes';
import {inChunksOf} from '../../record/Chunks';
import {colours} from '../../theme/Colours';
import {shapes} from '../../theme/Shapes';
import {StorageNotice} from '../common/StorageNotice';
import {EnergyStrip} from './EnergyStrip';
import {EventTile} from './EventTile';
import {Header} from './Header';
import {QuickPhrases} from './QuickPhrases';
import {NewestEntry, Ticker} from './Ticker';

/** Two scrolling columns of tiles. The header, the energy strip and the newest entry stay pinned. */
export function PhonePanel({metrics, caseId}) {
  const {gap, landscape, dockWidth, tileHeight, tickerHeight} = metrics;
  return (
    <View style={shapes.fill}>
      <Header metrics={metrics} />
      <View style={[styles.body, landscape && styles.beside]}>
        <View
          style={[
            landscape ? styles.sideDock : styles.dock,
            {width: dockWidth, paddingHorizontal: gap, paddingTop: gap},
          ]}
        >
          <EnergyStrip metrics={metrics} notice={<StorageNotice caseId={caseId} />} />
          <NewestEntry metrics={metrics} />
        </View>
        <ScrollView testID="tile-scroller" style={shapes.fill} contentContainerStyle={{gap, padding: gap}}>
          {inChunksOf(2, tileRows.flat()).map((types) => (
            <View key={types[0]} style={[styles.tiles, {gap, minHeight: tileHeight}]}>
              {types.map((type) => (
                <EventTile key={type} type={type} metrics={metrics} style={shapes.fill} />
              ))}
            </View>
          ))}
          <QuickPhrases metrics={metrics} columns={2} />
          <Ticker metrics={metrics} style={{height: tickerHeight}} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, flexDirection: 'column-reverse', borderTopWidth: 1, borderTopColor: colours.line},
  beside: {flexDirection: 'row-reverse'},
  dock: {borderTopWidth: 1, borderTopColor: colours.line},
  sideDock: {justifyContent: 'center'},
  tiles: {flexDirection: 'row'},
});
