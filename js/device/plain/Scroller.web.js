import {useImperativeHandle, useRef} from 'react';
import {attributesFor} from './Attributes.web';

const scrollEventOf = ({scrollTop, scrollHeight, offsetHeight}) => ({
  nativeEvent: {
    contentOffset: {y: scrollTop},
    contentSize: {height: scrollHeight},
    layoutMeasurement: {height: offsetHeight},
  },
});

export function Scroller({ref, contentContainerStyle, onScroll, children, ...props}) {
  const element = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollTo: ({y}) => element.current.scrollTo(0, y),
    scrollToEnd: () => element.current.scrollTo(0, element.current.scrollHeight),
  }));
  return (
    <div
      {...attributesFor('box scroller', props)}
      ref={element}
      onScroll={onScroll && ((event) => onScroll(scrollEventOf(event.target)))}
    >
      <div {...attributesFor('box', {style: contentContainerStyle, children})} />
    </div>
  );
}
