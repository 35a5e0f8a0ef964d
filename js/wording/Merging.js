import {counted, entries, listed} from './Counting';

/** "40 s", "2 min 5 s", "1 h 30 s". */
function amount(ms) {
  const seconds = Math.round(Math.abs(ms) / 1000);
  const parts = [
    [Math.floor(seconds / 3600), 'h'],
    [Math.floor(seconds / 60) % 60, 'min'],
    [seconds % 60, 's'],
  ];
  return parts.flatMap((part) => (part[0] ? part : [])).join(' ');
}

const shift = (moveMs) => `${amount(moveMs)} ${moveMs < 0 ? 'earlier' : 'later'}`;

const onlyTrainingLines = {
  here: '\n\nThis case is Training, and the file’s case is not.',
  there: '\n\nThe file’s case is Training, and this case is not.',
};

const fieldNames = {at: 'time', type: 'event', energyJ: 'energy', text: 'note', source: 'device', deleted: 'deletion'};

export const merge = {
  title: 'Merge preview',
  detail: (sources) =>
    `${sources.length > 0 && sources.length < 4 ? `from ${listed(sources)} · ` : ''}nothing changes until you merge`,
  apply: 'Merge',
  added: 'New',
  skipped: 'Duplicate (skipped)',
  conflicting: 'Conflicting',
  flagged: 'Possible duplicates',
  nothing: 'The file has no entries.',
  merged: (added, changed) => `Merged: ${added} new, ${changed} changed.`,
  answerFirst: 'answer the clock question to merge',
  otherCaseTitle: 'Merge a different case into this one?',
  describeCase: ({label, training, start, createdOn}) =>
    `${label ?? 'no label'}${training ? ' (Training)' : ''}\nStarted ${start} on ${createdOn}`,
  otherCaseBody: ({here, there, onlyTraining}) =>
    `This case: ${here}\n\nThe file: ${there}${onlyTrainingLines[onlyTraining] ?? ''}`,
  otherCaseConfirm: 'Merge anyway',

  differs: (fields) => `differs in ${listed(fields.map((field) => fieldNames[field]))}`,
  movedClock: 'differs by the clock move',
  sides: {stored: 'This device', incoming: 'Incoming'},
  later: (side) => `${side} (later)`,
  savedAt: (time) => `saved ${time}`,
  editedAt: (time) => `edited ${time}`,
  kept: 'Kept',
  noEnergy: 'no energy',
  noNote: 'no note',
  warnings: {bringsBack: 'Brings back an undone entry', leavesNeither: 'Leaves neither copy of a pair'},
};

export const clocks = {
  headings: {
    found: ({source, moveMs}) => `${source}’s clock looks ${amount(moveMs)} ${moveMs < 0 ? 'ahead' : 'behind'}`,
    remembered: ({source, moveMs}) => `${source}’s other times here were moved ${shift(moveMs)}`,
    movedBothWays: ({source}) => `Both devices moved the other’s times, so ${source}’s would end up wrong`,
  },
  evidence: ({moveMs, total, pairedIfMoved, pairedUnmoved, against}) =>
    pairedIfMoved > 0
      ? `Moved ${shift(moveMs)}, ${pairedIfMoved} of its ${entries(total)} match one from ${against}. Unmoved, ${
          pairedUnmoved === 0 ? 'none does' : `${pairedUnmoved} ${pairedUnmoved === 1 ? 'does' : 'do'}`
        }.`
      : `This would move ${entries(total)}.`,
  move: (moveMs) => `Move ${shift(moveMs)}`,
  keep: 'Keep its times',
  startStays: 'This case’s start and end stay on the old clock',
  startStaysBody: (moveMs) =>
    `Its entries move ${shift(moveMs)}. After merging, move the start and end as much under Case details, or the elapsed times will be out.`,
  byHand: 'Set clocks',
  byHandShort: 'Clocks',
  byHandField: ({source, entryCount}) => `Move ${entries(entryCount)} from ${source} by (seconds or m:ss)`,
  byHandSet: ({source, moveMs}) => `${source}’s times will move ${shift(moveMs)}.`,
  earlier: 'Earlier',
  later: 'Later',
  note: ({source, moveMs, count}) => `Clocks aligned: ${entries(count)} from ${source} moved ${shift(moveMs)}`,
};

const countNames = {shock: 'shocks', adrenaline: 'adrenaline doses', amiodarone: 'amiodarone doses'};

export const caution = {
  title({types}) {
    const names = types.map((type) => countNames[type]).filter(Boolean);
    return names.length > 0 ? `The count of ${listed(names)} is not final` : 'The counts are not final';
  },
  why: ({reason}) =>
    ({
      pairs: 'Some events seem to have been logged on two devices, and count twice until one of each pair is deleted.',
      clocks: 'The devices’ clocks could not be compared, so an event that both logged may count twice.',
    })[reason],
  check: 'Check counts',
  compact: 'Check counts',
  compactName: 'The counts are not final. Check counts',
};

export const pairs = {
  deleteCopies: 'Delete copies',
  deleteCopiesTitle: (count) => `Delete ${counted(count, 'copy', 'copies')}?`,
  deleteCopiesBody: 'One entry of each pair stays, with the energy or text of either.',
};
