import {createContext, useCallback, useContext, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';
import {LEAD_IN} from './LeadIn';

const Reveal = createContext(null);

/** A ScrollView that can bring what `useRevealed` names into view. */
export function RevealingScroller({children, ...props}) {
  const scroller = useRef(null);
  const shown = useRef({top: 0, height: 0});
  const reveal = useCallback((view) => {
    view.measureLayout(scroller.current.getInnerViewRef(), (_left, top, _width, height) => {
      const y = Math.max(0, top + height - shown.current.height, Math.min(shown.current.top, top - LEAD_IN));
      scroller.current?.scrollTo({y, animated: false});
    });
  }, []);
  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({nativeEvent}) => (shown.current.height = nativeEvent.layout.height)}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** Returns a ref for a View, which is scrolled into view each time that `occasion` takes a new truthy value. */
export function useRevealed(occasion) {
  const view = useRef(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (occasion) {
      reveal?.(view.current);
    }
  }, [occasion, reveal]);
  return view;
}
