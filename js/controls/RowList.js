import {useMemo, useState} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {Box} from '../device/plain';
import {shapes} from '../theme/Shapes';

/**
 * A long list whose row heights are known beforehand, so that it opens at once and can jump anywhere.
 * `heightOf(row)` must be a stable function, and is scaled for large system text. Each row has a `key`.
 * `header` scrolls with the rows.
 */
export function RowList({rows, heightOf, renderRow, header, listRef, ...props}) {
  const [headerHeight, setHeaderHeight] = useState(0);
  const window = useWindowDimensions();
  const scale = Math.min(Math.max(window.fontScale, 1), 2);
  const layouts = useMemo(() => {
    let offset = headerHeight;
    return rows.map((row, index) => {
      const length = Math.ceil(heightOf(row) * scale);
      offset += length;
      return {index, length, offset: offset - length};
    });
  }, [rows, heightOf, headerHeight, scale]);
  const firstUnseen = layouts.findIndex(({offset}) => offset > window.height);
  return (
    <FlatList
      ref={listRef}
      data={rows}
      style={shapes.fill}
      getItemLayout={(_, index) => layouts[index]}
      initialNumToRender={Math.max(1, firstUnseen < 0 ? rows.length : firstUnseen)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="always"
      ListHeaderComponent={
        <View onLayout={({nativeEvent}) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      }
      renderItem={({item, index}) => <Box style={{height: layouts[index].length}}>{renderRow(item)}</Box>}
      {...props}
    />
  );
}
