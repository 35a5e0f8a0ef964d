import {memo} from 'react';
import {Box, StyleSheet} from '../../../device/plain';
import {useIsInFront} from '../../../device/stack';
import {useLayout} from '../../../theme/Layout';
import {Countdown, Elapsed, SinceAdrenaline} from './ClockCards';
import {CountCards} from './CountCards';
import {headerMetrics} from './HeaderMetrics';

/**
 * The Active case's clocks and counters. A sheet over the Live panel has a header of its own in the same place, because
 * a screen that is not in front takes no touches. The one behind only keeps its room.
 */
export const Header = memo(function ClocksAndCounts() {
  const layout = useLayout();
  const inFront = useIsInFront();
  const {gap, rowHeights, clockSize} = headerMetrics(layout);
  const large = {size: clockSize, phone: layout.phone};
  const small = layout.phone ? {...large, size: 22} : large;
  const clocks = [
    <Elapsed key="elapsed" size={clockSize} narrow={layout.phone && layout.landscape} />,
    <Countdown key="countdown" {...large} />,
  ];
  const counts = [<SinceAdrenaline key="since" {...small} />, <CountCards key="counts" gap={gap} {...small} />];
  const rows = rowHeights.length === 1 ? [[...clocks, ...counts]] : [clocks, counts];
  return (
    <Box style={{gap, padding: gap}}>
      {rows.map((cards, index) => (
        <Box key={index} style={[styles.row, {gap, height: rowHeights[index]}]}>
          {inFront && cards}
        </Box>
      ))}
    </Box>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
