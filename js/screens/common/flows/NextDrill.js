import {words} from '../../../wording';
import {offerNewCase} from './EndCase';

/** The menu action that starts a Training case, if this case is a Closed one. Otherwise false. */
export const nextDrillAction = (navigation, details) =>
  details?.status === 'closed' &&
  details.training && {
    text: words.cases.nextDrill,
    icon: 'school-outline',
    testID: 'next-drill',
    onTap: (at) => offerNewCase(navigation, at, {training: true}),
  };
