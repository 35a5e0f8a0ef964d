import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {alertStatus, requestAlerts} from '../../../device/alerts';
import {useIsRecording} from '../../../state/Records';

/** Returns whether background alerts are allowed (see device/alerts), and `request` if asking is in order now. */
export function useAlertStatus() {
  const [status, setStatus] = useState(null);
  // No permission prompt may appear while a case is Active.
  const mayPrompt = !useIsRecording();
  useEffect(() => {
    const refresh = () => alertStatus().then(setStatus);
    refresh();
    const subscription = AppState.addEventListener('change', refresh);
    return () => subscription?.remove();
  }, []);
  return {status, request: mayPrompt ? () => requestAlerts().then(setStatus) : null};
}
