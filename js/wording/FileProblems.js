import {grouped} from './Counting';

// What a field is called on screen. The sentence adds its key, for whoever mends the file.
const fieldNames = {
  at: 'time',
  caseId: 'case id',
  createdAt: 'creation time',
  createdOn: 'device name',
  deleted: 'deleted mark',
  editedAt: 'edit time',
  endedAt: 'end time',
  energyJ: 'energy',
  entries: 'list of entries',
  exportedAt: 'export time',
  schemaVersion: 'version',
  source: 'device name',
  startedAt: 'start time',
  training: 'Training mark',
  updatedAt: 'update time',
};

const faults = {
  missing: () => 'is missing.',
  notObject: () => 'is not a set of fields in { }.',
  notList: () => 'is not a list in [ ].',
  notId: () => 'is not a UUID.',
  notFlag: () => 'is neither true nor false.',
  notText: () => 'is not text in quotes.',
  notWhole: () => 'is not a whole number.',
  notOption: ({options}) => `is not one that this app knows. It can be: ${options.join(', ')}.`,
  tooLong: ({max}) => `is longer than ${max} characters.`,
  energyRange: ({min, max}) => `is outside ${min} to ${max} J.`,
  notTime: () => 'is not an ISO date and time. Write it like 2026-03-14T08:01:00Z.',
  noSuchTime: () => 'is no real date and time.',
  noZone: () => 'has no time zone. End it with Z for UTC, or with an offset such as +01:00.',
};

function describeField(problem) {
  const {part, entry, field, reason} = problem;
  const owner = part === 'entry' ? `Entry ${grouped(entry)}` : `The ${part}`;
  const name = fieldNames[field] ? `${fieldNames[field]} ("${field}")` : field;
  return `${field ? `${owner}'s ${name}` : owner} ${faults[reason](problem)}`;
}

const sentences = {
  tooLarge: ({maxBytes}) => `The file is larger than ${maxBytes / 1024 / 1024} MB, the most that this app reads.`,
  empty: () => 'The file is empty. Export it again from the device that holds the case.',
  notUtf8: () => 'The file is not UTF-8 text. Export it again, or save it with the encoding UTF-8.',
  notJson: () =>
    'The file is not JSON, or is incomplete. Choose a file made with Export JSON or, if it was edited, look for a stray comma or comment.',
  otherApp: () => 'The file is not a record from this app. Choose a file made with Export JSON.',
  version: ({found, supported}) =>
    `The file's version is ${found}, and this app reads version ${supported}.` +
    (found > supported ? ' Update the app to open it.' : ''),
  tooManyEntries: ({count, max}) => `The file has ${grouped(count)} entries, and one file can hold ${grouped(max)}.`,
  sharedId: ({entries}) => `Entries ${entries.map(grouped).join(' and ')} differ but share an id.`,
  field: describeField,
};

/** Takes a problem from the file reader. Returns one or two sentences that name its cause. */
export const describeFileProblem = (problem) => sentences[problem.code](problem);
