import {Hint} from '../../controls/Label';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {shapes} from '../../theme/Shapes';
import {showMonth} from '../../time/Dates';
import {words} from '../../wording';
import {RouteSheet} from '../common/frame/RouteSheet';

/** Chooses the case list's month among `months` (see `monthsOf`). `chosen` is the present one, or null for any. */
export function MonthSheet({navigation, route}) {
  const {months, chosen} = route.params;
  const any = {month: null, count: months.reduce((sum, {count}) => sum + count, 0)};
  return (
    <RouteSheet title={words.caseFilter.month}>
      <Box role="radiogroup" aria-label={words.caseFilter.month} style={shapes.wrap}>
        {[any, ...months].map(({month, count}) => (
          <Tile
            key={month}
            testID="month"
            text={month === null ? words.caseFilter.anyMonth : showMonth(month)}
            selected={month === chosen}
            onTap={() => navigation.popTo('Cases', {month}, {merge: true})}
            style={styles.month}
          >
            <Hint>{words.caseFilter.count(count)}</Hint>
          </Tile>
        ))}
      </Box>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  month: {flexGrow: 1, flexBasis: 150, minHeight: 60, flexDirection: 'column-reverse'},
});
