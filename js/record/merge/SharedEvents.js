import {groupBy} from './Lists';

const byType = ({timed}) =>
  groupBy(
    timed.filter(({entry}) => !entry.deleted && entry.type !== 'timer_end').sort((a, b) => a.ms - b.ms),
    ({entry}) => entry.type,
  );

/**
 * Takes two clocks (see `withTellings`). Returns a Map from each type that both recorders logged to their two lists of
 * `{entry, ms}`. The rarest come first, since those are the hardest to mistake.
 */
export function sharedEvents(first, second) {
  const theirs = byType(second);
  const shared = Array.from(byType(first), ([type, ours]) => [type, [ours, theirs.get(type)]]).filter(([type]) =>
    theirs.has(type),
  );
  return new Map(shared.sort(([, a], [, b]) => a.flat().length - b.flat().length));
}
