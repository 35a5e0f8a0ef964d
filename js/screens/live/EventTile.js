import {StyleSheet} from 'react-native';
import {EventIcon} from '../../controls/EventIcon';
import {Tile} from '../../controls/Tile';
import {logEvent} from '../../state/EntryActions';
import {usePanel} from '../../state/Panel';
import {colours} from '../../theme/Colours';
import {words} from '../../wording';

export function EventTile({type, metrics, style}) {
  const hasStrip = usePanel((panel) => type === 'shock' && panel.strip !== null);
  return (
    <Tile
      testID={`log-${type}`}
      text={words.events[type]}
      textProps={{size: metrics.tileText, colour: colours.text, dense: true}}
      waits
      onTap={(at) => logEvent(type, at)}
      style={[styles.tile, hasStrip && styles.withStrip, style]}
    >
      <EventIcon type={type} size={metrics.tileIcon} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {gap: 6, paddingHorizontal: 2},
  withStrip: {backgroundColor: colours.cream, borderColor: colours.brown},
});
