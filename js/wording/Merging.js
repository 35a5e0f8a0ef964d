import {counted, entries, grouped, listed} from './Counting';
import {isolated} from './Isolation';

/** "40 s", "2 min 5 s", "1 h 30 s". */
function amount(ms) {
  const seconds = Math.round(Math.abs(ms) / 1000);
  const parts = [
    [Math.floor(seconds / 3600), 'h'],
    [Math.floor(seconds / 60) % 60, 'min'],
    [seconds % 60, 's'],
  ];
  return parts.flatMap((part) => (part[0] ? part : [])).join(' ') || '0 s';
}

const shift = (moveMs) => `${amount(moveMs)} ${moveMs < 0 ? 'earlier' : 'later'}`;
const copies = (count) => counted(count, 'copy', 'copies');

const onlyTrainingLines = {
  here: '\n\nThis case is Training, and the file’s case is not.',
  there: '\n\nThe file’s case is Training, and this case is not.',
};

const countNames = {shock: 'shock', adrenaline: 'adrenaline dose', amiodarone: 'amiodarone dose'};
const listedCounts = (counts) => listed(counts.map(({type, count}) => counted(count, countNames[type])));

const detailNames = {label: 'label', training: 'Training mark', startedAt: 'start', endedAt: 'end'};

const otherChanges = ({moves, copyCount, partedCount, fields, caseMoveMs, confirms}) =>
  [
    ...moves.map(({name, count, moveMs}) => `${entries(count)} from ${isolated(name)} moved ${shift(moveMs)}`),
    copyCount > 0 && `${copies(copyCount)} deleted`,
    partedCount > 0 && `${counted(partedCount, 'pair')} kept as separate events`,
    fields.length > 0 && `the case’s ${listed(fields.map((field) => detailNames[field]))} taken from the file`,
    caseMoveMs !== 0 && `the case’s own times moved ${shift(caseMoveMs)}`,
    confirms && 'counts confirmed',
  ].filter(Boolean);

export const merge = {
  title: 'Merge preview',
  detail: (sources) =>
    `${sources.length > 0 && sources.length < 4 ? `from ${listed(sources)} · ` : ''}nothing changes until you merge`,
  answerFirst: 'settle the clocks first',
  apply: {text: 'Merge'},
  keepOne: {text: 'Merge, keep one of each', short: 'Keep one'},
  keepBoth: {text: 'Merge, keep both', short: 'Keep both'},
  outcome: 'The counts afterwards',
  afterwards: 'afterwards',
  counted: {shock: 'Shocks', adrenaline: 'Adrenaline', amiodarone: 'Amiodarone'},
  inEach: (here, there, narrow) => `${grouped(here)} here${narrow ? '\n' : ', '}${grouped(there)} in the file`,
  countedNow: (count) => `${grouped(count)} counted now`,
  added: 'New',
  skipped: 'Duplicate (skipped)',
  conflicting: 'Conflicting',
  flagged: 'Possible duplicates',
  nothing: 'The file has no entries.',
  part: ({number, count}) => ({
    title: `This file is part ${number} of ${count}`,
    body: 'The case and its counts are whole only once every part has been merged.',
  }),
  importedPart: ({number, count}) =>
    `That was part ${number} of ${count}. Import the other parts too, or the case is not whole.`,
  merged: (result) =>
    `Merged: ${[`${grouped(result.addedCount)} new`, `${grouped(result.changedCount)} changed`, ...otherChanges(result)].join(', ')}.`,
  changed: (result) => `Saved: ${otherChanges(result).join(', ') || 'the clocks agree'}.`,
  otherCaseTitle: 'Merge a different case into this one?',
  describeCase: ({label, training, start, createdOn}) =>
    `${label ? isolated(label) : 'no label'}${training ? ' (Training)' : ''}\nStarted ${start} on ${isolated(createdOn)}`,
  otherCaseBody: ({here, there, onlyTraining}) =>
    `This case: ${here}\n\nThe file: ${there}${onlyTrainingLines[onlyTraining] ?? ''}`,
  otherCaseConfirm: 'Merge anyway',

  mergedAt: (time) => `Merged ${time}`,
  undo: 'Undo merge',
  undoQuestion: (counts) => ({
    title: 'Undo the latest merge?',
    body: `What it brought is taken out, and what it changed is put back. What was logged or corrected since stays. The record will show ${listedCounts(counts)}.`,
    confirm: 'Undo merge',
  }),
  undone: (staying) =>
    `The merge is undone${staying ? `, but for ${entries(staying)} from the file that you corrected` : ''}.`,

  differs: (names) => `differs in ${listed(names)}`,
  causes: {move: 'differs by a clock move', copy: 'deleted as a copy'},
  sides: {stored: 'This device', incoming: 'Incoming'},
  later: (side) => `${side} (later)`,
  savedAt: (time) => `saved ${time}`,
  editedAt: (time) => `edited ${time}`,
  warnings: {
    bringsBack: 'Brings back an undone entry',
    leavesNeither: 'Leaves neither of a pair',
    oneStays: 'One of its pair stays',
  },
  detailTitles: {
    label: 'The case’s label',
    training: 'Training',
    startedAt: 'The case’s start',
    endedAt: 'The case’s end',
  },
  noLabel: 'no label',
  notTraining: 'Not Training',
  closedAt: (time) => `Closed ${time}`,
};

export const clocks = {
  namesake: (name, number) => `${name} (${number})`,
  headings: {
    found: ({names, moveMs}) => `${listed(names)}’s clock looks ${amount(moveMs)} ${moveMs < 0 ? 'ahead' : 'behind'}`,
    live: ({moveMs}) => `These times are ${amount(moveMs)} ${moveMs < 0 ? 'ahead of' : 'behind'} this device’s clock`,
    follows: ({names, moveMs}) => `${listed(names)} carries on from times that move ${shift(moveMs)}`,
    remembered: ({names, moveMs}) => `${listed(names)}’s other times here were moved ${shift(moveMs)}`,
  },
  evidence: ({moveMs, against, evidence: {of, ifMoved, unmoved}}) =>
    `Moved ${shift(moveMs)}, ${grouped(ifMoved)} of its ${entries(of)} match one from ${against}. Unmoved, ${
      unmoved === 0 ? 'none does' : `${grouped(unmoved)} ${unmoved === 1 ? 'does' : 'do'}`
    }.`,
  notCompared: 'The devices’ clocks could not be compared, so every time stays as it is.',
  reasons: {
    live: () => 'The case is Active here. Unmoved, its running times and later taps will be out by as much.',
    follows: (count) => `This would move ${entries(count)}.`,
    remembered: (count) => `This would move ${entries(count)} still on that device’s own clock.`,
  },
  move: (moveMs) => `Move ${shift(moveMs)}`,
  keep: 'Keep its times',
  caseMoves: (moveMs) => ({
    title: `This case’s own times move ${shift(moveMs)}`,
    body: 'Its start and end move with its entries, so the times since the start stay as they are.',
  }),
  byHand: {text: 'Set clocks', short: 'Clocks'},
  showEntries: {text: 'Show entries', short: 'Entries'},
  whichDevice: 'Whose clock',
  amountField: (name) => `Move the times from ${name} by (seconds or m:ss)`,
  amountHint: 'Enter 0 if the clocks agree.',
  willMove: (name, moveMs) =>
    moveMs === 0 ? 'The clocks agree.' : `The times from ${name} will move ${shift(moveMs)}.`,
  direction: 'Direction',
  earlier: 'Earlier',
  later: 'Later',
  sharedEvent: 'Or pick one event that both logged',
  sharedHint:
    'Then tap its entry on each side. If one recorder took over from the other, they share no event: type the difference.',
  contradiction: ({name, byHandMs, foundMs, evidence}) => ({
    title:
      byHandMs === 0 ? `Leave the times from ${name} as they are?` : `Move the times from ${name} ${shift(byHandMs)}?`,
    body: `The records suggest ${shift(foundMs)}. ${evidence} On a wrong clock, what both devices logged counts twice.`,
    confirm: 'Use my amount',
    danger: true,
  }),
  note: ({name, moveMs, count}) => `Clocks aligned: ${entries(count)} from ${isolated(name)} moved ${shift(moveMs)}`,
};

export const caution = {
  title({reason, types}) {
    if (reason === 'reopened') {
      return 'The times are not final';
    }
    const names = Object.keys(countNames).flatMap((type) => (types.includes(type) ? `${countNames[type]}s` : []));
    return names.length > 0 ? `The count of ${listed(names)} is not final` : 'The counts are not final';
  },
  why: ({reason}) =>
    ({
      pairs: 'Some events seem to have been logged on two devices, and count twice until one of each pair is kept.',
      clocks:
        'The devices’ clocks could not be compared, or are not set alike. An event that both logged may count twice.',
      reopened: 'A merge moved this device’s entries onto another clock, and what was logged since is not on it.',
    })[reason],
  notFinal: 'not final',
  tag: 'Counts not final',
  check: 'Check counts',
  detail: 'nothing changes until you save',
  inQuestion: 'Logged on clocks that are not settled',
  nothing: 'No entry is in question.',
  confirm: 'The counts are right',
  confirmQuestion: (counts) => ({
    title: 'Confirm the counts?',
    body: `The record will show ${listedCounts(counts)} as final.`,
    confirm: 'Confirm',
  }),
};

const doubts = {
  details: 'they disagree',
  clocks: 'the clocks may differ',
  oneName: 'two devices may have this name',
  crowded: 'some came in quick succession',
  leftOpen: 'the other device kept both',
};

export const pairs = {
  toDecide: 'Pairs to decide: both count until you do',
  counted: 'Shocks and doses logged twice',
  others: 'Other events logged twice',
  remark: (gapMs, doubt) => `${amount(gapMs)} apart${doubt ? `, and ${doubts[doubt]}` : ''}`,
  both: (count) => (count === 2 ? 'Both happened' : 'All happened'),
  keepOne: {text: 'Keep one of each', short: 'Keep one'},
  deleteCopies: 'Delete copies',
  deleteQuestion: (count) => ({
    title: `Delete ${copies(count)}?`,
    body: 'One entry of each pair stays, with the energy or text of either. Pairs that need a decision are left to you.',
    confirm: 'Delete copies',
  }),
};
