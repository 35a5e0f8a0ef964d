import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {Scroller, StyleSheet} from '../../device/plain';
import {useRecords} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';

/**
 * Stands in for an empty list. `start` is the New case action, and in a `short` window it needs all the room. It keeps
 * clear of where Start case will appear, since a quick second tap in one place is taken for a double tap.
 */
export function NoCases({start, short, children}) {
  const unread = useRecords((data) => data.faults.cases);
  const atFoot = useLayout().phone && !short;
  const button = (
    <Pill {...start} kind="filled" size={24} style={[styles.start, !short && styles.tall, atFoot && styles.foot]} />
  );
  return (
    <Scroller contentContainerStyle={styles.content}>
      <Message title={unread ? words.cases.noneRead : words.cases.empty} body={!short && words.cases.emptyHint}>
        {!atFoot && button}
      </Message>
      {atFoot && button}
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  start: {minWidth: 260, minHeight: 60},
  tall: {minHeight: 80},
  foot: {marginHorizontal: 16, marginBottom: 16},
});
