import {useEffect, useRef} from 'react';
import {LEAD_IN} from './LeadIn';

export {ScrollView as RevealingScroller} from 'react-native';

/** As in index.js. */
export function useRevealed(occasion) {
  const view = useRef(null);
  useEffect(() => {
    if (occasion) {
      view.current.style.scrollMarginTop = `${LEAD_IN}px`;
      view.current.scrollIntoView({block: 'nearest'});
    }
  }, [occasion]);
  return view;
}
