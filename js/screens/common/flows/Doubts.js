import {ask} from '../../../prompts/Questions';
import {showSpan} from '../../../time/Display';
import {words} from '../../../wording';

/** Puts any doubts about a corrected time (see record/CaseEnds.js) to the user. Resolves with whether to save it. */
export const confirmDespite = async (doubts) =>
  doubts.length === 0 ||
  ask({
    title: words.doubts.title,
    body: doubts.map(({doubt, ms}) => words.doubts[doubt](showSpan(ms))).join(' '),
    confirm: words.doubts.saveAnyway,
    cancel: words.common.keepEditing,
  });
