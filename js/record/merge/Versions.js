import {stampOf} from '../Entries';
import {differencesBetween} from '../EntryFields';
import {compareText, toMs} from '../Instants';

/** How many of energy and text an entry has. */
export const detailCount = ({energyJ, text}) => Number(energyJ !== null) + Number(text !== null);

/** Takes two versions with the same content. Returns the first with the later stamps; itself, if it has them. */
export function laterStamps(kept, other) {
  const order =
    compareText(stampOf(other), stampOf(kept)) ||
    compareText(kept.createdAt, other.createdAt) ||
    compareText(other.editedAt ?? '', kept.editedAt ?? '');
  return order > 0 ? {...kept, createdAt: other.createdAt, editedAt: other.editedAt} : kept;
}

function laterSide(stored, incoming, allowanceMs) {
  const storedLead =
    toMs(stampOf(stored)) - toMs(stampOf(incoming)) - allowanceMs ||
    Number(stored.deleted) - Number(incoming.deleted) ||
    detailCount(stored) - detailCount(incoming);
  return storedLead > 0 ? 'stored' : 'incoming';
}

function rowFor(stored, incoming, choice, allowanceFor) {
  const row = {entry: stored ?? incoming, stored, incoming, conflict: null, arrives: !stored};
  const differences = stored && incoming && differencesBetween(stored, incoming);
  if (!differences?.length) {
    return differences ? {...row, entry: laterStamps(stored, incoming)} : row;
  }
  const preselected = laterSide(stored, incoming, allowanceFor(stored, incoming));
  const chosen = choice ?? preselected;
  const arrives = chosen === 'incoming';
  const againstStamps = chosen !== laterSide(stored, incoming, 0);
  const conflict = {differences, preselected, chosen, isChoice: choice !== undefined, againstStamps};
  return {...row, entry: arrives ? {...stored, ...incoming} : stored, conflict, arrives};
}

/**
 * Takes the stored entries, the file's, the user's choices by entry id and `allowanceFor(stored, incoming)`, the ms to
 * add to the incoming stamp. Returns a row for each id: `{entry, stored, incoming, conflict, arrives}`, where `entry`
 * is the version that stands and `arrives` says that it comes from the file.
 */
export function matchVersions(entries, incoming, choices = {}, allowanceFor) {
  const unmatched = new Map(incoming.map((entry) => [entry.id, entry]));
  const rows = entries.map((stored) => {
    const row = rowFor(stored, unmatched.get(stored.id) ?? null, choices[stored.id], allowanceFor);
    unmatched.delete(stored.id);
    return row;
  });
  return rows.concat(Array.from(unmatched.values(), (entry) => rowFor(null, entry)));
}
