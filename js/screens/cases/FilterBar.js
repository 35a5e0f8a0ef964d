import {Hint} from '../../controls/Label';
import {Tile} from '../../controls/Tile';
import {Icon} from '../../device/icons';
import {Box, StyleSheet} from '../../device/plain';
import {caseKinds} from '../../record/CaseFilter';
import {widths} from '../../theme/Breakpoints';
import {colours} from '../../theme/Colours';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {showMonth} from '../../time/Dates';
import {words} from '../../wording';

const tileText = {dense: true};

/** Narrows the case list by kind and month. `count` is how many cases that leaves. */
export function FilterBar({filter: {kind, month}, count, onKind, onMonths}) {
  const wide = useLayout().width >= widths.fourColumns;
  const monthName = month === null ? words.caseFilter.anyMonth : showMonth(month);
  return (
    <Box style={[shapes.wrap, styles.bar]}>
      <Box role="radiogroup" aria-label={words.caseFilter.kind} style={[shapes.row, !wide && styles.grows]}>
        {caseKinds.map((name) => (
          <Tile
            key={name}
            testID={`filter-${name}`}
            text={words.caseFilter.kinds[name]}
            textProps={tileText}
            selected={name === kind}
            onTap={() => onKind(name)}
            style={wide ? styles.roomy : styles.grows}
          />
        ))}
      </Box>
      <Tile
        testID="filter-month"
        name={words.caseFilter.chooseMonth(monthName)}
        text={monthName}
        textProps={tileText}
        onTap={onMonths}
        style={[styles.month, wide ? styles.apart : styles.grows]}
      >
        <Icon name="chevron-down" size={22} color={colours.teal} />
      </Tile>
      {wide && (
        <Hint testID="case-count" size={16} style={styles.count}>
          {words.caseFilter.count(count)}
        </Hint>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 14, paddingTop: 2, paddingBottom: 12},
  grows: {flexGrow: 1},
  roomy: {minWidth: 88},
  month: {flexDirection: 'row-reverse', gap: 2},
  apart: {marginLeft: 12, paddingLeft: 14},
  count: {marginLeft: 'auto'},
});
