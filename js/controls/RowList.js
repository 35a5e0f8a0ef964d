import {memo, useDeferredValue, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Box, selfContained} from '../device/plain';
import {shapes} from '../theme/Shapes';

// A list of up to this many rows is drawn whole, so that a screen reader or the browser's search can reach all of it.
const SHORT_LIST = 100;
// A longer one is drawn this far, in points, beyond each edge of the window, and redrawn each time it moves a step.
const MARGIN = 1600;
const STEP = 200;

/** The index of the row that holds a point, given where each row starts. */
const rowAt = (starts, y) =>
  Math.max(
    0,
    starts.findLastIndex((start) => start <= y),
  );

/**
 * A long list whose row heights are known beforehand, so that it draws only what is near and can jump anywhere.
 * Each row has a `key`. `heightOf(row)` must be a stable function, and is scaled for large system text.
 * `header` scrolls with the rows, `empty` stands in for them, `onMove` hears of scrolling, and `ref` gets
 * `showRow(index)`.
 */
export function RowList({rows, heightOf, renderRow, header, empty, onMove, ref, ...props}) {
  const window = useWindowDimensions();
  const scale = Math.min(Math.max(window.fontScale, 1), 2);
  const starts = useMemo(() => {
    let y = 0;
    return [0, ...rows.map((row) => (y += Math.ceil(heightOf(row) * scale)))];
  }, [rows, heightOf, scale]);

  const scroller = useRef(null);
  const headerHeight = useRef(0);
  // The header's height is not known until it has been laid out, so the last row is found by the end of the list.
  const showRow = (index) =>
    index < rows.length
      ? scroller.current.scrollTo({y: headerHeight.current + starts[index], animated: false})
      : scroller.current.scrollToEnd({animated: false});
  useImperativeHandle(ref, () => ({showRow}));

  const [top, setTop] = useState(0);
  const onScroll = ({nativeEvent}) => {
    setTop(Math.floor((nativeEvent.contentOffset.y - headerHeight.current) / STEP) * STEP);
    onMove?.();
  };
  // The first paint has only the rows in view. Scrolling holds up a deferred render, so it widens the margin itself.
  const restingMargin = useDeferredValue(rows.length <= SHORT_LIST ? Infinity : MARGIN, 0);
  const margin = Math.max(restingMargin, Math.min(MARGIN, 3 * top));
  const first = Math.min(rowAt(starts, top - margin), rows.length);
  const end = Math.min(rowAt(starts, top + window.height + margin) + 1, rows.length);

  return (
    <ScrollView
      ref={scroller}
      style={shapes.fill}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="always"
      {...props}
    >
      <View onLayout={({nativeEvent}) => (headerHeight.current = nativeEvent.layout.height)}>{header}</View>
      {rows.length === 0 && empty}
      <View style={{height: starts.at(-1)}}>
        {rows.slice(first, end).map((row, index) => (
          <Placed key={row.key} {...{row, renderRow}} top={starts[first + index]} bottom={starts[first + index + 1]} />
        ))}
      </View>
    </ScrollView>
  );
}

const Placed = memo(function PlacedRow({row, renderRow, top, bottom}) {
  return <Box style={[styles.row, selfContained, {top, height: bottom - top}]}>{renderRow(row)}</Box>;
});

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
});
