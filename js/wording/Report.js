import {counted, grouped, listed} from './Counting';

const twoDigits = (number) => String(number).padStart(2, '0');

/** A length of time in ms as "18 s", "7 min 06 s" or "1 h 02 min 03 s", which cannot be read as a clock time. */
function length(ms) {
  const seconds = Math.floor(ms / 1000);
  const [h, min, s] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  if (h > 0) {
    return `${h} h ${twoDigits(min)} min ${twoDigits(s)} s`;
  }
  return min > 0 ? `${min} min ${twoDigits(s)} s` : `${s} s`;
}

export const report = {
  title: 'Report',
  print: 'Print',
  copy: 'Copy text',
  copyShort: 'Copy',
  exportTable: 'Export table',
  exportTableShort: 'Table',
  preparing: 'Preparing the report…',
  printFailed: 'The report could not be printed. Try again.',
  copied: 'The report was copied as text.',
  copyFailed: 'The text could not be copied. Print can save the report as a PDF instead.',

  heading: 'Cardiac arrest record',
  training: 'Training: not a patient',
  span: (start, end) => `${start} to ${end}`,
  spanSoFar: (start, now) => `${start}, still Active at ${now}`,
  inZone: (time, zone) => `${time} (${zone})`,
  moreItems: (count) => `${grouped(count)} more. Print and Copy text list them all.`,
  recordedOn: (devices, more) => `Recorded on ${listed(more > 0 ? [...devices, `${more} more`] : devices)}.`,
  noGap: 'The checks found no gap.',
  gapCount: (count) => `The checks found ${counted(count, 'gap')}.`,
  page: (number, count) => `page ${number} of ${count}`,
  patientLabel: 'Patient label',
  signers: ['Recorder', 'Team leader'],
  signature: 'name, signature and date',
  sections: {
    gaps: 'Gaps and cautions',
    handover: 'Handover',
    course: 'Course',
    measures: 'Measures',
    entries: 'Entries',
  },
  continued: (section) => `${section}, continued`,
  length,
  at: (what, time) => (what ? `${what} at ${time}` : time),
  none: 'Not recorded',

  firstLogged: (what) => `first logged as ${what}`,
  earlierVersion: (what) => `earlier ${what}`,
  noEntries: 'No entries.',
  timerEnds: (count) => `${counted(count, 'timer end')} left out.`,
};

export const handover = {
  ending: 'Ending',
  noEnding: 'No ROSC or Termination ends the record',
  stillInArrest: 'In arrest at the last entry',
  turns: 'ROSC, re-arrest',
  rhythm: 'Rhythm',
  first: (rhythm) => `First: ${rhythm}`,
  last: (rhythm) => `Last: ${rhythm}`,
  shocks: 'Shocks',
  noEnergy: 'Energy not recorded',
  count: (count, type) => counted(count, type === 'shock' ? 'shock' : 'dose'),
  notFinal: (count) => `${count}, not final`,
  marked: (item, mark) => `${item} (${mark})`,
};

export const chart = {
  name: 'Chart of the case. The handover, measures and entries give the same facts as text.',
  legend: 'Bars are compressions, and the breaks in them are pauses. Shaded time is time with a pulse.',
  lanes: {rhythm: 'Rhythm', shock: 'Shock, J', gap: 'Gaps', compressions: 'Compressions'},
  rhythms: {'Pulseless VT': 'VT', Asystole: 'Asys.', 'Organised rhythm': 'Org.'},
  bands: {rosc: 'Pulse', terminated: 'Terminated'},
  lasting: (band, time) => `${band} for ${time}`,
};

export const measures = {
  names: {
    firstCpr: 'First CPR',
    firstShock: 'First shock',
    firstAdrenaline: 'First adrenaline',
    arrestTime: 'Time in arrest',
    fraction: 'Compression fraction',
    longestPause: 'Longest pause',
    shockPauses: 'Pauses at shocks',
    doseIntervals: 'Adrenaline intervals',
  },
  definitions: {
    firstCpr: 'From the case’s start',
    firstShock: 'From the case’s start',
    firstAdrenaline: 'From the case’s start',
    arrestTime: 'The episodes, added up',
    fraction: 'Estimated from taps',
    longestPause: 'CPR pause to the next CPR start',
    shockPauses: 'The pause that holds each shock',
    doseIntervals: 'Between doses within an episode',
  },
  method:
    'An episode runs from the case’s start or a Re-arrest to the next ROSC or Termination. The fraction is the time ' +
    'from each CPR start to its pause or the episode’s end, over the time from each episode’s first CPR start to its end.',
  withheld: 'Withheld',
  range: (least, most) => `${least} to ${most}`,
  ofShock: (number, pause) => `Shock ${number}: ${pause}`,
  toDose: (interval, time) => `${interval} to ${time}`,
};

export const gaps = {
  // Each takes the gap, with its times, length and event already in words.
  kinds: {
    twoStarts: ({at, until}) => `CPR start at ${at} and again at ${until}, with no pause between.`,
    twoPauses: ({at, until}) => `CPR pause at ${at} and again at ${until}, with no CPR start between.`,
    duringCpr: ({at, event}) => `${event} at ${at}, with no CPR pause before it.`,
    longRun: ({at, lasted}) => `CPR from ${at} runs for ${lasted} with no pause.`,
    longPause: ({at, lasted}) => `The pause from ${at} lasts ${lasted}. A CPR start may be missing.`,
    noStart: ({at}) => `CPR pause at ${at}, with no CPR start since the arrest returned.`,
    noFirstStart: ({at}) => `CPR pause at ${at}, with no CPR start before it.`,
    noRearrest: ({at, event}) => `${event} at ${at} follows ROSC, with no Re-arrest before it.`,
    twoRoscs: ({at}) => `ROSC at ${at} follows another, with no Re-arrest between them.`,
    afterTermination: ({at, event}) => `${event} at ${at} follows Termination.`,
    noRosc: ({at}) => `Re-arrest at ${at}, with no ROSC before it.`,
    noEnding: ({at}) => `The case ends at ${at} in arrest, with no ROSC or Termination.`,
    repeat: ({at, event}) => `${event} at ${at} was logged just after another. One of them may be a stray tap.`,
    beforeStart: ({at, event}) => `${event} at ${at} comes before the case’s start.`,
    afterEnd: ({at, count}) => `The case ends at ${at}, with ${counted(count, 'event')} after that.`,
    unsettledClocks: () => 'The counts were confirmed, but the devices’ clocks have not been set against each other.',
    rebuilt: () => 'The case’s details could not be read, so its start and end are taken from its entries.',
    unreadable: () => 'Some entries could not be read. This report lacks them, and its counts may be too low.',
  },
  withholds: (names) => `Withheld: ${names.join(', ')}.`,
  confirmed: {
    longPause: ({at, lasted}) => `The pause of ${lasted} from ${at} was confirmed as real.`,
    repeat: ({at, event}) => `The repeated ${event} at ${at} was confirmed as real.`,
  },
  add: (event) => `Add ${event}`,
  addEnding: 'Add the ending',
  correctEntry: (event) => `Correct ${event}`,
  correctCase: 'Correct the case',
  confirm: {longPause: 'The pause was real', repeat: 'Both happened'},
  takeBack: 'Take back',
  more: (count) => `${counted(count, 'more gap')}. Print and Copy text list them all.`,
};

export const table = {
  start: 'Start',
  zone: 'Time zone',
  label: 'Label',
  training: 'Training',
  firstRhythm: 'First rhythm',
  inSeconds: (name) => `${name} (s)`,
  inPercent: (name) => `${name} (%)`,
  shocks: 'Shocks',
  doses: 'Adrenaline doses',
  amiodarone: 'Amiodarone doses',
  roscs: 'ROSC count',
  ending: 'Ending',
  gaps: 'Gaps',
  yes: 'Yes',
  no: 'No',
  empty: 'There is no case in the list to export.',
  leftOut: (count) => `The table lacks ${counted(count, 'case')} that could not be read.`,
};
