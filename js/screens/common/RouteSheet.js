import {useIsFocused, useNavigation} from '@react-navigation/native';
import {create} from 'zustand';
import {Sheet} from '../../controls/Sheet';
import {TrainingTag} from '../../controls/Tag';
import {leave} from './InFront';

/** How far down the window the Live panel's clocks end. */
export const useClocksEdge = create(() => 0);

/** A Sheet that is a route of the stack. Over the Live panel it leaves the clocks in view. */
export function RouteSheet({overLive, training, ...props}) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const clocksEdge = useClocksEdge();
  return (
    <Sheet
      {...props}
      tag={training && <TrainingTag />}
      top={overLive ? clocksEdge : 0}
      focused={focused}
      onClose={() => leave(navigation)}
    />
  );
}
