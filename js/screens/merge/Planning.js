import {useCallback, useMemo, useState} from 'react';
import {SECOND, timings} from '../../catalog/Limits';
import {withProgress} from '../../prompts/Progress';
import {ask} from '../../prompts/Questions';
import {tell} from '../../prompts/Toasts';
import {isSameOffset} from '../../record/merge/Clocks';
import {compareRecords} from '../../record/merge/Comparison';
import {planMerge} from '../../record/merge/PlanMerge';
import {readSeconds} from '../../record/TypedInput';
import {applyPlan, mayBeActive} from '../../state/MergeActions';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';
import {isLarge, refuse} from '../common/flows/FileFlows';
import {useOneAtATime} from '../common/flows/OneAtATime';
import {clockName} from './RecorderNames';

const amountRange = {min: 0, max: timings.clockOffsetMaxMs / SECOND};

/** Takes a move as it is being typed, `{text, sign}`. Returns `{moveMs}`, `{problem}`, or neither while it is empty. */
export function readMove({text, sign}) {
  const {value, problem} = text.trim() === '' ? {} : readSeconds(text, amountRange);
  return {problem, moveMs: value === undefined || problem ? undefined : sign * value * SECOND || 0};
}

/** Resolves with whether to go on, after a question about any amount that was set against what the records show. */
async function confirmAmounts({clocks}) {
  for (const {answer, offer, against, ...clock} of clocks) {
    if (Number.isFinite(answer) && offer?.evidence && !isSameOffset(answer, offer.moveMs)) {
      const evidence = words.clocks.evidence({...offer, against: clockName(against)});
      const amounts = {byHandMs: answer, foundMs: offer.moveMs};
      if (!(await ask(words.clocks.contradiction({name: clockName(clock), ...amounts, evidence})))) {
        return false;
      }
    }
  }
  return true;
}

/**
 * Plans merging a file into a case, or with null settling the case alone, and holds the user's decisions. Returns
 * - `plan`, and `isHeldUp` while a clock question or a mistyped amount forbids storing it;
 * - `choose(kind, key, choice)` for 'versions', 'pairs' and 'details', and `answer(recorder, answer)` for the clocks;
 * - `answers`: a Map by recorder of 'move', 'keep' or a move being typed;
 * - `store(options)`, which calls `onStored` if it succeeds, and `isStoring`.
 */
export function usePlanning(caseId, file, onStored) {
  const current = useRecords((data) => data.records[caseId]);
  const mayReopen = useRecords((data) => mayBeActive(data, caseId));
  const [choices, setChoices] = useState({versions: {}, pairs: {}, details: {}});
  const [answers, setAnswers] = useState(new Map());
  // The plan holds still while it is stored, or it would be made again from its own result.
  const [storing, setStoring] = useState(null);
  const record = storing ?? current;
  const large = isLarge(record.entries, file?.entries ?? []);

  const comparison = useMemo(() => compareRecords(record, file, choices.versions), [record, file, choices.versions]);
  const decisions = useMemo(() => {
    const moves = Array.from(answers, ([id, answer]) => [id, answer.sign ? readMove(answer).moveMs : answer]);
    return {...choices, moves: new Map(moves), mayReopen};
  }, [choices, answers, mayReopen]);
  const plan = useMemo(() => planMerge(comparison, decisions), [comparison, decisions]);

  const choose = useCallback(
    (kind, key, choice) =>
      withProgress(words.files.comparing, large, () =>
        setChoices((all) => ({...all, [kind]: {...all[kind], [key]: choice}})),
      ),
    [large],
  );
  const answer = (recorder, given) =>
    withProgress(words.files.comparing, large && !given.sign, () =>
      setAnswers((all) => new Map(all).set(recorder, given)),
    );

  const store = useOneAtATime(async (options) => {
    if (!(await confirmAmounts(plan))) {
      return;
    }
    setStoring(record);
    try {
      const apply = () => applyPlan(plan, decisions, {...options, describeMove: words.clocks.note});
      const result = await withProgress(words.files.saving, large, apply);
      tell((file ? words.merge.merged : words.merge.changed)({...result, confirms: options.confirms}));
    } catch {
      setStoring(null);
      refuse(words.files.notStored);
      return;
    }
    onStored();
  });

  const isMistyped = [...answers.values()].some((given) => given.sign && readMove(given).problem);
  return {plan, answers, choose, answer, store, isStoring: storing !== null, isHeldUp: plan.unanswered || isMistyped};
}
