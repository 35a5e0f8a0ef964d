import {EventIcon} from '../../controls/EventIcon';
import {Label} from '../../controls/Label';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {logEvent} from '../../state/EntryActions';
import {useOffers} from '../../state/Offers';
import {useSettings} from '../../state/Records';
import {holdTimerEnd} from '../../state/TimerActions';
import {words} from '../../wording';
import {Recall} from './Recall';
import {stripTints} from './StripTints';

/** Follows the strip apart from its children, which a change of tint then leaves alone. */
function LoggingTile({type, style, children}) {
  const hasStrip = useOffers(({slot}) => slot.type === type);
  const startsTimer = useSettings(({startWithCpr}) => startWithCpr && type === 'cpr_start');
  return (
    <Tile
      testID={`log-${type}`}
      waits
      onTap={(at) => logEvent(type, at)}
      whileHeld={startsTimer ? holdTimerEnd : undefined}
      style={[styles.tile, hasStrip && stripTints(type).tile, style]}
    >
      {children}
    </Tile>
  );
}

export function EventTile({type, metrics, style}) {
  return (
    <LoggingTile type={type} style={style}>
      <Box style={metrics.phone ? styles.beside : styles.above}>
        {metrics.tileIcon > 0 && <EventIcon type={type} size={metrics.tileIcon} />}
        <Label strong centred dense size={metrics.tileText}>
          {words.events[type]}
        </Label>
      </Box>
      <Recall type={type} metrics={metrics} />
    </LoggingTile>
  );
}

const styles = StyleSheet.create({
  tile: {gap: 1, paddingHorizontal: 2, paddingTop: 3},
  above: {alignItems: 'center', gap: 3},
  beside: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
