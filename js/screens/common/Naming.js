import {showDateAndTime} from '../../time/Display';
import {words} from '../../wording';

/** A case in one line: its label, its start and whether it is Training. */
export const nameCase = ({label, startedAt, training}, clock24h) =>
  [label, showDateAndTime(startedAt, clock24h), training && words.common.training].filter(Boolean).join(' · ');

/** An entry's energy and text in one line, or ''. */
export const detailOf = ({energyJ, text}) =>
  [energyJ && words.common.joules(energyJ), text].filter(Boolean).join(' · ');
