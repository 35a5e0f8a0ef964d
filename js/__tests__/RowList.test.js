import {act, render, screen} from '@testing-library/react-native';
import {cloneElement} from 'react';
import {Text} from 'react-native';
import {RowList} from '../controls/RowList';

jest.useFakeTimers();
jest.mock('../device/window', () => ({useWindowSize: () => ({width: 800, height: 600})}));

const rowsOf = (count) => Array.from({length: count}, (_, index) => ({key: `Row ${index}`}));
const listOf = (rows, suffix = '') => (
  <RowList
    rows={rows}
    header={<Text>Header</Text>}
    empty={<Text>Nothing</Text>}
    renderRow={({key}) => <Text testID="row">{key + suffix}</Text>}
  />
);

async function layOut() {
  const layout = {x: 0, y: 0, width: 800, height: 600};
  for (const scroller of screen.UNSAFE_queryAllByType('RCTScrollView')) {
    await act(async () => scroller.props.onLayout?.({nativeEvent: {layout}}));
  }
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('an empty list shows its header and what stands in for the rows', () => {
  render(listOf([]));
  expect(screen.getByText('Header')).toBeTruthy();
  expect(screen.getByText('Nothing')).toBeTruthy();
});

test.each([false, true])('a list of 100 rows is drawn whole and in order (opensAtEnd: %s)', async (opensAtEnd) => {
  const rows = rowsOf(100);
  render(cloneElement(listOf(rows), {opensAtEnd}));
  await layOut();
  expect(screen.getAllByTestId('row').map(({props}) => props.children)).toEqual(rows.map(({key}) => key));
});

test('a list of 5,000 rows draws only its first, and draws them again when their look changes', async () => {
  const rows = rowsOf(5000);
  render(listOf(rows));
  await layOut();
  expect(screen.getByText('Row 0')).toBeTruthy();
  expect(screen.getAllByTestId('row').length).toBeLessThan(100);

  screen.rerender(listOf(rows, ', edited'));
  await layOut();
  expect(screen.getByText('Row 0, edited')).toBeTruthy();
});

test('a list changes its form when it grows or shrinks by much', async () => {
  render(listOf(rowsOf(3)));
  screen.rerender(listOf(rowsOf(5000)));
  await layOut();
  expect(screen.getAllByTestId('row').length).toBeLessThan(100);
  screen.rerender(listOf([]));
  expect(screen.getByText('Nothing')).toBeTruthy();
});
