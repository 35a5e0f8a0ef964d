// A gap is `{kind, at?, until?, type?, fix?}`. Its `fix` is the correction that would close it: `{type, at}` to add an
// entry, `{entryId}` to change one, or `{details: true}` to change the case.

const firstTimes = ['firstCpr', 'firstShock', 'firstAdrenaline'];
const pausesAndFraction = ['fraction', 'longestPause', 'shockPauses'];
const allButFirstTimes = ['arrestTime', ...pausesAndFraction, 'doseIntervals'];

/** The measures that each kind of gap spoils. */
export const withheldBy = {
  twoStarts: pausesAndFraction,
  twoPauses: pausesAndFraction,
  duringCpr: pausesAndFraction,
  longRun: pausesAndFraction,
  longPause: pausesAndFraction,
  noStart: pausesAndFraction,
  noFirstStart: ['firstCpr', ...pausesAndFraction],
  noRearrest: ['arrestTime'],
  afterTermination: ['arrestTime'],
  noRosc: ['arrestTime', 'fraction'],
  noEnding: ['arrestTime', 'fraction'],
  afterEnd: [],
  caution: allButFirstTimes,
  rebuilt: [...firstTimes, 'arrestTime'],
  unreadable: [...firstTimes, ...allButFirstTimes],
};

/** Takes gaps. Returns the Set of the measures that they spoil. */
export const withheldFor = (gaps) => new Set(gaps.flatMap(({kind}) => withheldBy[kind]));
