import {ask} from '../../../prompts/Questions';
import {endsFor} from '../../../record/CaseEnds';
import {endActiveCase} from '../../../state/CaseActions';
import {activeRecord, repository} from '../../../state/Records';
import {showClock, showClockBeside, showSpan} from '../../../time/Display';
import {spanBetween} from '../../../time/Seconds';
import {words} from '../../../wording';
import {isolated} from '../../../wording/Isolation';
import {showEndedCase} from '../frame/Routes';
import {nameCase} from '../parts/Naming';

/** The Active case's details, the ends to offer for it when asked at `now` (ms), and what to say of the first. */
function planEnding(now) {
  const data = repository().latest();
  const record = activeRecord(data);
  const {details} = record;
  const {clock24h} = data.settings;
  const ends = endsFor(record, now);
  const [{reason, at}] = ends;
  const duration = words.ending.duration(showSpan(spanBetween(details.startedAt, at)));
  const end = `${words.ending[reason](showClockBeside(now, at, clock24h))} ${duration}`;
  const draft = details.draftNote?.text.trim();
  return {details, clock24h, ends, statement: draft ? `${end}\n\n${words.ending.unlogged(isolated(draft))}` : end};
}

/** End case, touched at `now` (ms): asks, naming the end, then closes the Active case and shows its Timeline. */
export async function endCaseAfterAsking(navigation, now) {
  const {details, clock24h, ends, statement} = planEnding(now);
  const [likeliest, other] = ends;
  const answer = await ask({
    title: words.ending.title,
    body: `${statement}\n\n${words.ending.afterwards}`,
    confirm: other ? words.ending.at(showClock(likeliest.at, clock24h)) : words.ending.confirm,
    other: other && words.ending.nowInstead,
  });
  if (answer) {
    endActiveCase((answer === 'other' ? other : likeliest).at);
    showEndedCase(navigation, details.id);
  }
}

/**
 * Resolves with whether another case may become Active, after a question at `now` (ms) if one is. That one runs on
 * until the other starts.
 */
export async function askToMakeWay(now) {
  if (repository().latest().activeId === null) {
    return true;
  }
  const {details, clock24h, statement} = planEnding(now);
  return ask({
    title: words.ending.closeFirstTitle,
    body: `${words.ending.stillActive(nameCase(details, clock24h))}\n\n${statement}`,
    confirm: words.ending.closeAndGoOn,
  });
}

/** New case or Next drill, touched at `touchedAt` (ms). */
export async function offerNewCase(navigation, touchedAt, {training = false} = {}) {
  if (await askToMakeWay(touchedAt)) {
    navigation.navigate('NewCase', {touchedAt, training});
  }
}
