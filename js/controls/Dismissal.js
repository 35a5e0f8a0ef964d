import {useEffect, useRef} from 'react';
import {interceptBack} from '../device/back';
import {useModalProps} from '../device/focus';

/** Has Back, Escape and a screen reader's escape call `onDismiss`. Returns the props for the dialog's View. */
export function useDismissal(title, onDismiss, {enabled = true} = {}) {
  const latest = useRef(onDismiss);
  latest.current = onDismiss;
  useEffect(() => {
    const onBack = () => {
      latest.current();
      return true;
    };
    return enabled ? interceptBack(onBack) : undefined;
  }, [enabled]);
  return {role: 'dialog', 'aria-label': title, ...useModalProps(onDismiss)};
}
