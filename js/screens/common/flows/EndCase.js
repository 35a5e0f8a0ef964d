import {SECOND} from '../../../catalog/Limits';
import {loadedLater} from '../../../controls/LoadedLater';
import {settleWithin} from '../../../device/SettleWithin';
import {endActiveCase} from '../../../state/CaseActions';
import {repository} from '../../../state/Records';
import {showEndedCase} from '../frame/Routes';

// They show dates, and so arrive with moment and the dialog, after the launch.
const questions = loadedLater(() => import('./EndQuestions'));

/** Resolves with the questions, or says why not. One that came late would name an end that entries have passed. */
async function questionsInTime(navigation) {
  const loaded = await settleWithin(questions.load(), SECOND);
  if (!loaded) {
    navigation.navigate('Arriving');
  }
  return loaded;
}

/** End case, touched at `now` (ms): asks, naming the end, then closes the Active case and shows its Timeline. */
export async function endCaseAfterAsking(navigation, now) {
  const caseId = repository().latest().activeId;
  const end = await (await questionsInTime(navigation))?.askWhenToEnd(now);
  if (end) {
    endActiveCase(end);
    showEndedCase(navigation, caseId);
  }
}

/**
 * Resolves with whether another case may become Active, after a question at `now` (ms) if one is. That one runs on
 * until the other starts.
 */
export const askToMakeWay = async (navigation, now) =>
  repository().latest().activeId === null || (await questionsInTime(navigation))?.askToCloseFirst(now);

/** New case or Next drill, touched at `touchedAt` (ms). */
export async function offerNewCase(navigation, touchedAt, {training = false} = {}) {
  if (await askToMakeWay(navigation, touchedAt)) {
    navigation.navigate('NewCase', {touchedAt, training});
  }
}
