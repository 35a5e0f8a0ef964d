import {showDateAndTime} from '../../../time/Dates';
import {words} from '../../../wording';
import {isolated} from '../../../wording/Isolation';

/** A case in one line: its label, its start and whether it is Training. */
export const nameCase = ({label, startedAt, training}, clock24h) =>
  [label && isolated(label), showDateAndTime(startedAt, clock24h), training && words.common.training]
    .filter(Boolean)
    .join(' · ');
