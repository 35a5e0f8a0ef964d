import {stampAllowance} from './Allowance';
import {clocksOf, compareAll, spanOf, withTellings} from './Clocks';
import {memoryOf} from './Memory';
import {identifyRecorders} from './Recorders';
import {matchVersions} from './Versions';

function asEntriesOf({details, entries}, file, origins) {
  const caseOf = (id) => origins.find((origin) => origin.id === id)?.caseId ?? details.id;
  const storedIds = new Set(entries.map(({id}) => id));
  const isNew = ({id}) => !storedIds.has(id);
  const recorders = identifyRecorders(entries, file, file.entries.filter(isNew), caseOf);
  return file.entries.map((entry) => {
    const recorder = isNew(entry) ? recorders.get(entry.source) : entry.source;
    const ours = entry.caseId === details.id ? entry : {...entry, caseId: details.id};
    return recorder === entry.source ? ours : {...ours, recorder};
  });
}

// Another case's start and end were read from the clock of the device that began it, and help to place that clock.
function originsAfter(origins, clocks, theCase) {
  const isFromFile = ({id, rows}) =>
    !rows[0].stored || origins.some((origin) => origin.id === id && origin.caseId === theCase.id);
  const fromFile = clocks.filter(isFromFile).map(({id, name, fileMs}) => ({
    id,
    caseId: theCase.id,
    ...(name === theCase.createdOn ? spanOf(theCase, -fileMs) : {start: null, end: null}),
  }));
  const renewed = new Map([...origins, ...fromFile].map((origin) => [origin.id, origin]));
  return [...renewed.values()];
}

/**
 * The slow half of planning a merge, which only a choice between versions changes. Takes a stored record, a file's
 * `{case, entries}` or null to look at the record alone, and the chosen side by entry id. Returns what `planMerge`
 * takes.
 */
export function compareRecords(record, file, versions) {
  const {details, entries} = record;
  const memory = memoryOf(details);
  const incoming = file ? asEntriesOf(record, file, memory.origins) : [];
  const rows = matchVersions(entries, incoming, versions, file && stampAllowance(record, incoming));
  const isOtherCase = file !== null && file.case.id !== details.id;
  const untold = clocksOf(rows, details, {isOtherCase});
  const origins = isOtherCase ? originsAfter(memory.origins, untold, file.case) : memory.origins;
  const clocks = untold.length > 1 ? withTellings(untold, details, origins) : untold;
  return {
    record,
    file,
    isOtherCase,
    rows,
    clocks,
    findings: clocks.length > 1 ? compareAll(clocks) : [],
    memory: {...memory, origins},
  };
}
