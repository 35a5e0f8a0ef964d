import {Fragment, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Box, Scroller, selfContained, StyleSheet} from '../device/plain';
import {useOnceShown} from '../device/stack/Showing';
import {useWindowSize} from '../device/window';
import {shapes} from '../theme/Shapes';

// A list of up to this many rows is drawn whole, so that a screen reader or the browser's search can reach all of it.
const SHORT_LIST = 100;
// A change of form loses the place in the list, so a shown list keeps its form until this far past the limit.
const LEEWAY = 50;
const LEAST_ROW_HEIGHT = 48;

function ShortList({rows, renderRow, header, empty, opensAtEnd, ref, ...props}) {
  const scroller = useRef(null);
  const [atEnd] = useState(opensAtEnd);
  // The first paint has only as many rows as can be in view.
  const screenful = Math.ceil(useWindowSize().height / LEAST_ROW_HEIGHT);
  const most = useOnceShown(Infinity) ?? screenful;
  const drawn = atEnd ? rows.slice(-most) : rows.slice(0, most);
  useLayoutEffect(() => {
    if (atEnd) {
      scroller.current.scrollToEnd({animated: false});
    }
  }, [atEnd, most]);

  const [soughtKey, setSoughtKey] = useState(null);
  useImperativeHandle(ref, () => ({showRow: (index) => setSoughtKey(rows[index]?.key)}));
  function scrollToSought({nativeEvent}) {
    scroller.current?.scrollTo({y: nativeEvent.layout.y, animated: false});
    setSoughtKey(null);
  }

  return (
    <Scroller ref={scroller} {...props}>
      {header}
      {rows.length === 0 && empty}
      {drawn.map((row) => (
        <Fragment key={row.key}>
          {row.key === soughtKey && <View onLayout={scrollToSought} />}
          {renderRow(row)}
        </Fragment>
      ))}
    </Scroller>
  );
}

/**
 * A scrolling list of rows that size themselves. Each row has a `key`. A long list reuses a row's components for other
 * rows, so they keep no state. `header` scrolls with the rows, `empty` stands in for them, and `ref` gets
 * `showRow(index)`.
 */
export function RowList({focusable, ...props}) {
  const [wasLong, setWasLong] = useState(props.rows.length > SHORT_LIST);
  const isLong = props.rows.length > SHORT_LIST + (wasLong ? -LEEWAY : LEEWAY);
  if (isLong !== wasLong) {
    setWasLong(isLong);
  }
  // Legend List's modules run when a long list is first shown, which keeps them out of the launch.
  const List = isLong ? require('./LongList').LongList : ShortList;
  return (
    <Box style={[shapes.fill, shapes.anchor]}>
      <Box style={[StyleSheet.absoluteFill, selfContained]}>
        <List {...props} tabIndex={focusable ? 0 : undefined} />
      </Box>
    </Box>
  );
}
