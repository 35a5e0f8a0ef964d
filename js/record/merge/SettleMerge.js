import {limits} from '../../catalog/Limits';
import {createEntry, reviseEntry, stampOf} from '../Entries';
import {compareText} from '../Instants';
import {moveEntry} from './KnownMoves';
import {highest} from './Lists';

// Going against the pre-selection is a user's change. It must outrank both versions, or the next merge reverses it.
function restamped({entry, stored, incoming}, now) {
  const latest = highest([entry, stored, incoming], stampOf);
  return reviseEntry({...entry, editedAt: stampOf(latest)}, {}, now);
}

/**
 * Takes a plan and `{now, newId, deviceName, describeMove}`, where `describeMove({source, moveMs, count})` words the
 * note that records a move. Returns `{entries, clockMoves}`: the new and changed entries, and the case's whole memory
 * of moves. A clock question that has no answer moves nothing.
 */
export function settleMerge({settlement: {caseId, clocks, changes}}, {now, newId, deviceName, describeMove}) {
  const ownMoveMs = clocks.find(({source}) => source === deviceName)?.memory?.moveMs;
  const noteOn = ({source, moveMs, rows}) => {
    const words = describeMove({source, moveMs, count: rows.length});
    const text = Array.from(words).slice(0, limits.noteLength).join('');
    const note = createEntry({id: newId(), caseId, type: 'note', at: now, now, source: deviceName, text});
    // If this device's own clock is the one corrected, so is the note, or it would later be offered for moving.
    return ownMoveMs ? moveEntry(note, ownMoveMs) : note;
  };
  const notes = new Map(clocks.filter(({needsNote}) => needsNote).map((clock) => [clock.source, noteOn(clock)]));
  return {
    entries: changes.map((row) => (row.overridden ? restamped(row, now) : row.entry)).concat([...notes.values()]),
    clockMoves: clocks
      .filter(({memory}) => memory)
      .map(({source, memory}) => ({...memory, noteId: notes.get(source)?.id ?? memory.noteId}))
      .sort((a, b) => compareText(a.source, b.source)),
  };
}
