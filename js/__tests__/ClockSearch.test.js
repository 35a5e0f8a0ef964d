import {planMerge} from '../record/merge/PlanMerge';
import {CASE_ID, cycledArrest, denseEvents, raggedArrest, recordedBy} from './support/GeneratedArrests';
import {tapped} from './support/RecordFiles';
import {seededRandom} from './support/SeededRandom';

// The move offered for B, in seconds, or null.
function offered(a, b) {
  const {clockQuestions} = planMerge({stored: {caseId: CASE_ID, createdOn: 'A', entries: a}, incoming: b});
  return clockQuestions.length > 0 ? clockQuestions[0].moveMs / 1000 : null;
}

const trials = (name, count, run) => Array.from({length: count}, (_, n) => run(seededRandom(`${name} ${n}`)));
const offersAmong = (results) => results.filter((move) => move !== null);

// The thresholds were chosen on cycled arrests from other seeds. Ragged arrests played no part in that.
describe.each([
  ['cycled', cycledArrest],
  ['ragged', raggedArrest],
])('%s arrests', (shape, arrest) => {
  test('of 500 offsets up to 2 h, 95% are found within 2 s and under 1% are offered wrong', () => {
    const errors = offersAmong(
      trials(`${shape} offset`, 500, (random) => {
        const [events, aheadS] = [arrest(random), random.between(-7200, 7200)];
        const move = offered(recordedBy(random, 'A', events), recordedBy(random, 'B', events, {aheadS}));
        return move === null ? null : Math.abs(move + aheadS);
      }),
    );
    expect(errors.filter((error) => error <= 2).length).toBeGreaterThanOrEqual(475);
    expect(errors.filter((error) => error > 2).length).toBeLessThan(5);
  });

  test('clocks that agree get no suggestion', () => {
    const results = trials(`${shape} aligned`, 200, (random) => {
      const events = arrest(random);
      return offered(recordedBy(random, 'A', events), recordedBy(random, 'B', events));
    });
    expect(offersAmong(results)).toEqual([]);
  });

  test('a handover gets no suggestion', () => {
    const results = trials(`${shape} handover`, 500, (random) => {
      const events = arrest(random);
      const cut = Math.round(events.length * random.between(0.2, 0.8));
      const options = {missed: random.pick([0, 0.2])};
      const second = events.slice(Math.max(0, cut - random.pick([0, 0, 4])));
      return offered(recordedBy(random, 'A', events.slice(0, cut), options), recordedBy(random, 'B', second, options));
    });
    expect(offersAmong(results)).toEqual([]);
  });

  test('devices that recorded different kinds of event get no suggestion', () => {
    const results = trials(`${shape} kinds`, 100, (random) => {
      const events = arrest(random);
      const isDrug = ({type}) => ['adrenaline', 'amiodarone', 'access'].includes(type);
      const others = events.filter((event) => !isDrug(event));
      return offered(recordedBy(random, 'A', others), recordedBy(random, 'B', events.filter(isDrug), {aheadS: 40}));
    });
    expect(offersAmong(results)).toEqual([]);
  });
});

describe('the edges of an offer', () => {
  const three = ['access', 'adrenaline', 'airway'];
  const offeredFor = (types, aheadS, fields = () => ({})) => {
    const on = (source, first, byS) =>
      types.map((type, n) => tapped(first + n, source, type, n * n * 50 + byS, fields(source)));
    return offered(on('A', 0, 0), on('B', 100, aheadS));
  };

  test.each([
    [3, null],
    [5, -5],
    [-7200, 7200],
    [7300, null],
  ])('a clock %i s ahead is offered %s', (aheadS, move) => {
    expect(offeredFor(three, aheadS)).toBe(move);
  });

  test('two pairs are too few', () => {
    expect(offeredFor(three.slice(1), 40)).toBeNull();
  });

  test('timer ends and notes that read differently are no evidence', () => {
    expect(offeredFor(Array(4).fill('note'), 40, () => ({text: 'Swap'}))).toBe(-40);
    expect(offeredFor(Array(4).fill('note'), 40, (source) => ({text: source}))).toBeNull();
    expect(offeredFor(Array(4).fill('timer_end'), 40)).toBeNull();
  });

  test('the offset between two dense records is found, and none between unrelated ones', () => {
    const random = seededRandom('dense');
    const dense = () => denseEvents(random, 3100, ['shock', 'cpr_start', 'adrenaline']);
    const events = dense();
    const a = recordedBy(random, 'A', events);
    expect(offered(a, recordedBy(random, 'B', events, {aheadS: 613}))).toBe(-613);
    expect(offered(a, recordedBy(random, 'B', dense()))).toBeNull();
  });
});
