import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {RevealingScroller, useRevealed} from '../device/reveal';

/** Stands for a View, 20 high, that lies `top` points down the scroller's content. */
function Sought({top, occasion}) {
  useRevealed(occasion).current = {measureLayout: (_within, onMeasured) => onMeasured(0, top, 300, 20)};
  return null;
}

const form = (props) => (
  <RevealingScroller testID="scroller">
    <Sought {...props} />
  </RevealingScroller>
);

it.each([
  ['above the view, with what leads into it', 300, 220],
  ['below the view, to its foot', 1000, 820],
  ['in view already, nowhere', 600, 500],
])('on a device, scrolls to what is %s', async (_, top, y) => {
  const {scrollTo} = ScrollView.prototype;
  scrollTo.mockClear();
  await render(form({top, occasion: null}));
  await fireEvent(screen.getByTestId('scroller'), 'layout', {nativeEvent: {layout: {height: 200}}});
  await fireEvent.scroll(screen.getByTestId('scroller'), {nativeEvent: {contentOffset: {y: 500}}});
  expect(scrollTo).not.toHaveBeenCalled();
  await screen.rerender(form({top, occasion: 1}));
  expect(scrollTo.mock.calls).toEqual([[{y, animated: false}]]);
});
