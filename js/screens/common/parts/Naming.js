import {words} from '../../../wording';
import {isolated} from '../../../wording/Isolation';

/** Takes entries in timeline order. Returns a function from one of them to its name, in which shocks are numbered. */
export function namesIn(ordered) {
  const shocks = ordered.filter(({type}) => type === 'shock');
  const numbers = new Map(shocks.map(({id}, index) => [id, index + 1]));
  return ({id, type}) => (numbers.has(id) ? words.live.shock(numbers.get(id)) : words.events[type]);
}

/** An entry's energy and text in one line, or ''. */
export const detailOf = ({energyJ, text}) =>
  [energyJ && words.common.joules(energyJ), text && isolated(text)].filter(Boolean).join(' · ');
