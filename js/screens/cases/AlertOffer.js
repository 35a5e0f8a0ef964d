import {Hint} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Box, StyleSheet} from '../../device/plain';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {useAlertStatus} from '../common/notices/AlertStatus';

/** Offers background alerts here, between cases, because no prompt may appear during one. */
export function AlertOffer() {
  const {status, request} = useAlertStatus();
  if (status !== 'unasked' || !request) {
    return null;
  }
  return (
    <Box style={[shapes.row, shapes.ruled, styles.offer]}>
      <Hint dense size={15} style={shapes.shrink}>
        {words.alerts.offer}
      </Hint>
      <Pill testID="allow-alerts" icon="bell-outline" text={words.alerts.allow} onTap={request} />
    </Box>
  );
}

const styles = StyleSheet.create({
  offer: {justifyContent: 'center', gap: 16, paddingHorizontal: 14, paddingVertical: 8},
});
