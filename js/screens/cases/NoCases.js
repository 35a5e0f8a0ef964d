import {ScrollView, StyleSheet} from 'react-native';
import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';

/** Stands in for an empty list. `start` is the New case action, and in a `short` window it needs all the room. */
export function NoCases({start, short, children}) {
  const unread = useRecords((data) => data.faults.cases);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Message title={unread ? words.cases.noneRead : words.cases.empty} body={!short && words.cases.emptyHint}>
        <Pill {...start} kind="filled" size={24} style={[styles.start, !short && styles.tall]} />
      </Message>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  start: {minWidth: 260, minHeight: 60},
  tall: {minHeight: 80},
});
