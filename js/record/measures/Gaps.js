// A gap is `{kind, at?, until?, type?, fix?, confirmKey?}`. Its `fix` is the correction that would close it:
// `{type, at}` to add an entry, `{entryId}` to change one, `{details: true}` to change the case or `{clocks: true}` to
// set the clocks. One with a `confirmKey` may be what really happened, which the user can say.

const firstTimes = ['firstCpr', 'firstShock', 'firstAdrenaline'];
const pausesAndFraction = ['fraction', 'longestPause', 'shockPauses'];
const allButFirstTimes = ['arrestTime', ...pausesAndFraction, 'doseIntervals'];

const withheldBy = {
  twoStarts: pausesAndFraction,
  twoPauses: pausesAndFraction,
  duringCpr: pausesAndFraction,
  longRun: pausesAndFraction,
  longPause: pausesAndFraction,
  noStart: pausesAndFraction,
  noFirstStart: ['firstCpr', ...pausesAndFraction],
  noRearrest: ['arrestTime'],
  twoRoscs: ['arrestTime'],
  afterTermination: ['arrestTime'],
  noRosc: ['arrestTime', 'fraction'],
  noEnding: ['arrestTime', 'fraction'],
  beforeStart: [...firstTimes, 'arrestTime'],
  afterEnd: [],
  caution: allButFirstTimes,
  unsettledClocks: allButFirstTimes,
  rebuilt: [...firstTimes, 'arrestTime'],
  unreadable: [...firstTimes, ...allButFirstTimes],
};

const withheldByRepeat = {shock: ['shockPauses'], adrenaline: ['doseIntervals'], amiodarone: []};

/** The measures that a gap spoils. */
export const spoiledBy = ({kind, type}) => (kind === 'repeat' ? withheldByRepeat[type] : withheldBy[kind]);

/** Takes gaps. Returns the Set of the measures that they spoil. */
export const withheldFor = (gaps) => new Set(gaps.flatMap(spoiledBy));

export const isConfirmed = ({confirmKey}, {confirmedGaps = []}) => confirmedGaps.includes(confirmKey);
