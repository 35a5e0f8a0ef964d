import {LegendList} from '@legendapp/list/react-native';
import {useDeferredValue, useImperativeHandle, useRef, useState} from 'react';
import {testIdProps} from '../device/plain';
import {shapes} from '../theme/Shapes';

// How far rows are drawn beyond the window, in points. Drawing further ahead left more blanks in a fling.
const DRAWN_AHEAD = 800;
// Legend List goes on to draw ahead by itself only if it opens with more than 50.
const FIRST_AHEAD = 51;
const USUAL_ROW_HEIGHT = 64;
// The rows that fill this are drawn and measured first, which tells how many more the list has room for.
const FIRST_DRAWN = {width: 1000, height: 250};

const keyOf = (row) => row.key;
const kindOf = (row) => row.kind;

/** RowList's form for many rows: it draws only those near the window. */
export function LongList({rows, renderRow, header, opensAtEnd, tabIndex, testID, ref}) {
  const list = useRef(null);
  const [atEnd] = useState(opensAtEnd);
  useImperativeHandle(ref, () => ({showRow: (index) => list.current.scrollToIndex({index, animated: false})}));
  // New rows fill the window first.
  const drawDistance = useDeferredValue(rows, null) === rows ? DRAWN_AHEAD : FIRST_AHEAD;
  return (
    <LegendList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({item}) => renderRow(item)}
      extraData={renderRow}
      ListHeaderComponent={header || null}
      estimatedItemSize={USUAL_ROW_HEIGHT}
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
