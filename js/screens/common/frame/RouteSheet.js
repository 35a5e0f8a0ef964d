import {useNavigation} from '@react-navigation/native';
import {Sheet} from '../../../controls/Sheet';
import {TrainingTag} from '../../../controls/Tag';
import {useIsInFront} from '../../../device/stack';
import {leave} from './Leaving';
import {TimerTag} from './TimerChip';

/** A Sheet that is a route of the stack. It shows the timer, unless the clocks stand `above` it. */
export function RouteSheet({training, ...props}) {
  const navigation = useNavigation();
  const status = (
    <>
      {training && <TrainingTag />}
      {!props.above && <TimerTag />}
    </>
  );
  return <Sheet {...props} status={status} focused={useIsInFront()} onClose={() => leave(navigation)} />;
}
