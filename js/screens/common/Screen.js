import {useIsFocused, useNavigationState, useRoute} from '@react-navigation/native';
import {Frame} from '../../controls/Frame';
import {useLayout} from '../../theme/Layout';
import {sheetNames} from './Routes';
import {StorageNotice} from './StorageNotice';

/** A Frame that knows its place on the stack and the state of storage. `recording` is for the Live panel. */
export function Screen({recording, ...props}) {
  const {key} = useRoute();
  const focused = useIsFocused();
  const covered = useNavigationState(({routes}) => routes.findLast(({name}) => !sheetNames.includes(name)).key !== key);
  const {phone} = useLayout();
  // A phone's Live panel has its own place for the notice, where it moves nothing.
  const notice = !(recording && phone) && <StorageNotice caseId={props.details?.id} offersRetry={!recording} />;
  return <Frame {...props} inert={!focused} covered={covered} notice={notice} />;
}
