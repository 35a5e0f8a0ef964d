import {expect} from '@playwright/test';
import {compareText} from '../../js/record/Instants';
import {groupBy} from '../../js/record/merge/Lists';

const gist = ({type, energyJ, deleted}) => ({type, energyJ, deleted});

// A state is `{known, tapped}`: the entries whose every field is known, by id, and the gist of those tapped since.

export const logging = (type) => (state) => ({
  ...state,
  tapped: [...state.tapped, {type, energyJ: null, deleted: false}],
});

export const changingLast = (changes) => (state) => ({
  ...state,
  tapped: state.tapped.with(-1, {...state.tapped.at(-1), ...changes}),
});

export const merging = (entries) => (state) => ({
  ...state,
  known: new Map([...state.known, ...entries.map((entry) => [entry.id, entry])]),
});

export const goingBackTo = (entries) => (state) => merging(entries)({...state, known: new Map()});

/** What an export holds beyond a state or lacks of it, which is nothing if the two agree. */
function differences(entries, {known, tapped}) {
  const found = groupBy(entries, ({id}) => id);
  const text = JSON.stringify;
  const fresh = entries.filter(({id}) => !known.has(id)).sort((a, b) => compareText(a.createdAt, b.createdAt));
  return [
    ...[...known.values()]
      .filter((entry) => text(found.get(entry.id)) !== text([entry]))
      .map((entry) => `expected ${text(entry)}, found ${text(found.get(entry.id))}`),
    ...Array.from({length: Math.max(fresh.length, tapped.length)}, (_, at) => [
      tapped[at],
      fresh[at] && gist(fresh[at]),
    ])
      .filter(([wanted, got]) => text(wanted) !== text(got))
      .map(([wanted, got]) => `expected ${text(wanted)}, found ${text(got)}`),
  ];
}

/**
 * The account of one case, kept outside the browser. It holds the state that was last shown as saved and each state
 * that a gesture has led to since. Storage must be in exactly one of them.
 */
export function createLedger(entries = []) {
  const stateOf = (all) => merging(all)({known: new Map(), tapped: []});
  let states = [stateOf(entries)];
  return {
    /** Comes before the gesture that makes the change. */
    begin: (change) => states.push(change(states.at(-1))),

    /** Takes back the last `begin`, whose change did not happen. */
    withdraw: () => states.pop(),

    shownAsSaved: () => states.splice(0, states.length - 1),

    /** The entries of the last audit and of the merges since. */
    known: () => [...states.at(-1).known.values()],

    /**
     * Checks an export's entries, and goes on from them. Returns how many changes were in doubt, and
     * how many landed.
     */
    audit(exported) {
      const gaps = states.map((state) => differences(exported, state));
      const nearest = gaps.reduce((best, gap) => (gap.length <= best.length ? gap : best));
      expect(nearest.slice(0, 5), `${nearest.length} entries differ from what was shown as saved`).toEqual([]);
      states = [stateOf(exported)];
      return {inDoubt: gaps.length - 1, landed: gaps.indexOf(nearest)};
    },
  };
}
