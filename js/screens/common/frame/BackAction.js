import {useIsInFront} from '../../../device/stack';
import {words} from '../../../wording';

/** The menu action that leaves a screen. Only the screen in front has the test id. */
export function useBackAction(onTap, wording = {text: words.common.back}) {
  return {...wording, icon: 'arrow-left', main: true, onTap, testID: useIsInFront() ? 'go-back' : undefined};
}
