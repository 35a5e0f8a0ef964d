import {useEffect} from 'react';
import {interceptBack} from '../device/back';
import {useModalProps} from '../device/focus';
import {useSteady} from './Steady';

/** Has Back, Escape and a screen reader's escape call `onDismiss`. Returns the props for the dialog's View. */
export function useDismissal(title, onDismiss, {enabled = true} = {}) {
  const dismiss = useSteady(onDismiss);
  useEffect(() => {
    const onBack = () => {
      dismiss();
      return true;
    };
    return enabled ? interceptBack(onBack) : undefined;
  }, [enabled, dismiss]);
  return {role: 'dialog', 'aria-label': title, ...useModalProps(onDismiss)};
}
