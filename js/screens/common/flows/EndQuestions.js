import {ask} from '../../../prompts/Questions';
import {endsFor} from '../../../record/CaseEnds';
import {activeRecord, repository} from '../../../state/Records';
import {showClockBeside} from '../../../time/Dates';
import {showClock, showSpan} from '../../../time/Display';
import {spanBetween} from '../../../time/Seconds';
import {words} from '../../../wording';
import {isolated} from '../../../wording/Isolation';
import {nameCase} from '../parts/CaseName';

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

/** Asks whether to end the Active case, naming the end. Resolves with the chosen end (ms), or with false. */
export async function askWhenToEnd(now) {
  const {clock24h, ends, statement} = planEnding(now);
  const [likeliest, other] = ends;
  const answer = await ask({
    title: words.ending.title,
    body: `${statement}\n\n${words.ending.afterwards}`,
    confirm: other ? words.ending.at(showClock(likeliest.at, clock24h)) : words.ending.confirm,
    other: other && words.ending.nowInstead,
  });
  return answer && (answer === 'other' ? other : likeliest).at;
}

/** Resolves with whether to close the Active case for another. */
export function askToCloseFirst(now) {
  const {details, clock24h, statement} = planEnding(now);
  return ask({
    title: words.ending.closeFirstTitle,
    body: `${words.ending.stillActive(nameCase(details, clock24h))}\n\n${statement}`,
    confirm: words.ending.closeAndGoOn,
  });
}
