import {LegendList} from '@legendapp/list/react-native';
import {Fragment, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {Box, testIdProps} from '../device/plain';
import {useOnceShown} from '../device/stack/Showing';
import {shapes} from '../theme/Shapes';

// Legend List places every item, and measures each that it draws, so it is given the rows a few to an item.
const BLOCK = 4;
// How far rows are drawn beyond the window, in points. Drawing further ahead left more blanks in a fling.
const DRAWN_AHEAD = 800;
// Legend List goes on to draw ahead by itself only if it opens with more than 50.
const FIRST_AHEAD = 51;
const USUAL_ROW_HEIGHT = 64;
// The rows that fill this are drawn and measured first, which tells how many more the list has room for.
const FIRST_DRAWN = {width: 1000, height: 560};

/** RowList's form for many rows: it draws only those near the window. */
export function LongList({rows, renderRow, header, opensAtEnd, tabIndex, testID, ref}) {
  const list = useRef(null);
  const [atEnd] = useState(opensAtEnd);
  useImperativeHandle(ref, () => ({
    showRow: (index) =>
      list.current.scrollToIndex({
        index: Math.floor(index / BLOCK),
        viewPosition: (index % BLOCK) / (BLOCK - 1),
        animated: false,
      }),
  }));
  const count = Math.ceil(rows.length / BLOCK);
  const starts = useMemo(() => Array.from({length: count}, (_, index) => index * BLOCK), [count]);
  const renderBlock = useMemo(
    () =>
      ({item: start}) =>
        rows.slice(start, start + BLOCK).map((row, place) => <Fragment key={place}>{renderRow(row)}</Fragment>),
    [rows, renderRow],
  );
  // New rows fill the window first.
  const drawDistance = useOnceShown(rows) === rows ? DRAWN_AHEAD : FIRST_AHEAD;
  return (
    <LegendList
      ref={list}
      data={starts}
      keyExtractor={String}
      renderItem={renderBlock}
      extraData={renderBlock}
      // Without the Box, a browser leaves the header's last margin out of its height.
      ListHeaderComponent={header ? <Box>{header}</Box> : null}
      estimatedItemSize={BLOCK * USUAL_ROW_HEIGHT}
      estimatedListSize={FIRST_DRAWN}
      initialScrollAtEnd={atEnd}
      recycleItems
      showImmediately
      style={shapes.fill}
      {...{drawDistance, tabIndex}}
      {...testIdProps(testID)}
    />
  );
}
