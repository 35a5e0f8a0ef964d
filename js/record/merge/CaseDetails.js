import {closingAt, closingAtLastEntry} from '../Cases';
import {isLoggedHere} from '../Entries';
import {toIso, toMs} from '../Instants';
import {standingSteps} from './UndoMerge';

// A case's status is told by its end, which is null while it is Active.
const fields = ['label', 'training', 'startedAt', 'endedAt'];

function valuesOf(theCase, entries) {
  const end = theCase.status === 'closed' ? (theCase.endedAt ?? closingAtLastEntry(theCase, entries).endedAt) : null;
  return {...theCase, endedAt: end};
}

// Reasons to keep this device's end, whichever was set last.
function mustKeepEnd({details, entries}, file, [ours, theirs]) {
  const events = entries.filter(({deleted, type}) => !deleted && type !== 'note');
  if (ours !== null) {
    return (
      theirs === null || events.some(({at, createdAt}) => at > theirs && at <= ours && createdAt > file.case.updatedAt)
    );
  }
  const fileIds = new Set(file.entries.map(({id}) => id));
  const hasLoggedSince = entries.some(
    (entry) => isLoggedHere(entry) && !entry.deleted && (!fileIds.has(entry.id) || entry.at > theirs),
  );
  return hasLoggedSince || details.reopened?.endedAt === theirs;
}

// The side that corrected a field. A file's own time is all that says when it did.
function correctedSide(record, file, {field, incoming}) {
  const changes = standingSteps(record).filter(({details}) => details && field in details.after);
  const wasHeldHere = changes.some(({details}) => details.before[field] === incoming);
  const correctedAt = changes.findLast(({cause}) => cause !== 'merge')?.at ?? '';
  const isOlder = [correctedAt, record.details.detailsAsOf ?? ''].some((at) => at > file.case.updatedAt);
  return wasHeldHere || isOlder ? 'stored' : 'incoming';
}

/**
 * Takes a stored record, a file of the same case, the details that were not taken before and the choices by field.
 * Returns `[{field, stored, incoming, isOutdated, preselected, chosen}]`. Only with `mayReopen` is Active offered.
 */
export function listDetailConflicts(record, file, outdated, {details: choices = {}, mayReopen}) {
  const [ours, theirs] = [valuesOf(record.details, record.entries), valuesOf(file.case, file.entries)];
  return fields
    .map((field) => ({field, stored: ours[field], incoming: theirs[field]}))
    .filter(({field, stored, incoming}) => stored !== incoming && (field !== 'endedAt' || incoming || mayReopen))
    .map((conflict) => {
      const keepsEnd = conflict.field === 'endedAt' && mustKeepEnd(record, file, [conflict.stored, conflict.incoming]);
      const isOutdated = outdated.some(({field, value}) => field === conflict.field && value === conflict.incoming);
      const preselected = keepsEnd || isOutdated ? 'stored' : correctedSide(record, file, conflict);
      return {...conflict, isOutdated, preselected, chosen: choices[conflict.field] ?? preselected};
    });
}

/** A case with its start and end moved by some ms, as they are when the entries of the device that began it move. */
export function movedCase(theCase, moveMs) {
  const moved = (instant) => instant && toIso(toMs(instant) + moveMs);
  return {...theCase, startedAt: moved(theCase.startedAt), endedAt: moved(theCase.endedAt)};
}

/** Takes a case and its conflicts. Returns the case afterwards, which never ends before it starts. */
export function detailsAfter(details, conflicts) {
  const taken = conflicts.filter(({chosen}) => chosen === 'incoming').map(({field, incoming}) => [field, incoming]);
  const next = {...details, ...Object.fromEntries(taken)};
  return taken.length === 0 ? next : {...next, ...(next.endedAt ? closingAt(next, next.endedAt) : {status: 'active'})};
}
