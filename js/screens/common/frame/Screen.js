import {Frame} from '../../../controls/Frame';
import {useIsInFront} from '../../../device/stack';
import {useLayout} from '../../../theme/Layout';
import {StorageNotice} from '../notices/StorageNotice';

/** A Frame that knows its place on the stack and the state of storage. `recording` is for the Live panel. */
export function Screen({recording, ...props}) {
  const focused = useIsInFront();
  const {phone} = useLayout();
  // A phone's Live panel has its own place for the notice, where it moves nothing.
  const notice = !(recording && phone) && <StorageNotice caseId={props.details?.id} offersRetry={!recording} />;
  return <Frame {...props} inert={!focused} notice={notice} />;
}
