import {stampOf} from '../Entries';
import {compareText} from '../Instants';

const contentFields = ['at', 'type', 'energyJ', 'text', 'source', 'deleted'];

/** Takes two versions of an entry. Returns the names of the content fields in which they differ. */
export const differencesBetween = (a, b) => contentFields.filter((field) => a[field] !== b[field]);

/** Takes two versions with the same content. Returns the first with the later stamps; itself, if it has them. */
export function laterStamps(kept, other) {
  const order =
    compareText(stampOf(other), stampOf(kept)) ||
    compareText(kept.createdAt, other.createdAt) ||
    compareText(other.editedAt ?? '', kept.editedAt ?? '');
  return order > 0 ? {...kept, createdAt: other.createdAt, editedAt: other.editedAt} : kept;
}

function preselect(stored, incoming) {
  const storedLead =
    compareText(stampOf(stored), stampOf(incoming)) ||
    Number(stored.deleted) - Number(incoming.deleted) ||
    Number(stored.energyJ !== null) - Number(incoming.energyJ !== null);
  return storedLead > 0 ? 'stored' : 'incoming';
}

function rowFor(stored, incoming, choice) {
  const row = {entry: stored, stored, incoming, conflict: null, arrives: false, overridden: false};
  if (!stored) {
    return {...row, entry: incoming, arrives: true};
  }
  if (!incoming) {
    return row;
  }
  const differences = differencesBetween(stored, incoming);
  if (differences.length === 0) {
    return {...row, entry: laterStamps(stored, incoming)};
  }
  const preselected = preselect(stored, incoming);
  const chosen = choice ?? preselected;
  const arrives = chosen === 'incoming';
  return {
    ...row,
    entry: arrives ? {...stored, ...incoming} : stored,
    conflict: {differences, preselected, chosen},
    arrives,
    overridden: chosen !== preselected,
  };
}

/**
 * Takes the stored `{caseId, entries}`, the file's entries and the user's choices by entry id. Returns a row for each
 * id: `{entry, stored, incoming, conflict, arrives, overridden}`, where `entry` is the version that stands and
 * `arrives` says that it comes from the file.
 */
export function matchVersions({caseId, entries}, incoming, choices) {
  const unmatched = new Map(incoming.map((entry) => [entry.id, entry.caseId === caseId ? entry : {...entry, caseId}]));
  const rows = entries.map((stored) => {
    const row = rowFor(stored, unmatched.get(stored.id) ?? null, choices[stored.id]);
    unmatched.delete(stored.id);
    return row;
  });
  return rows.concat(Array.from(unmatched.values(), (entry) => rowFor(null, entry)));
}
