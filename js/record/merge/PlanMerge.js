import {compareEntries} from '../Entries';
import {planClocks} from './Clocks';
import {listConflicts} from './Conflicts';
import {findDuplicates} from './Duplicates';
import {moveEntry} from './KnownMoves';
import {sumOf} from './Lists';
import {matchVersions} from './Versions';

/**
 * Plans a merge and changes nothing. Takes
 * - `stored`: `{caseId, createdOn, clockMoves, entries}` of the case here;
 * - `incoming`: the file's entries;
 * - `decisions`: `{versions: {[entry id]: 'stored' | 'incoming'}, moves: {[source]: ms}}`; a move of 0 keeps the times.
 *
 * Returns
 * - `added`: the new entries, at their times after the decided moves, in timeline order;
 * - `skippedCount`, `conflicts` (see `listConflicts`) and `duplicates` (see `findDuplicates`) of the merged record;
 * - `clockQuestions`: `[{source, moveMs, reason, against, total, pairedIfMoved, pairedUnmoved, answered}]`;
 * - `movableSources`: `[{source, entryCount, moveMs, suggestedMs}]`, whose move can be set by hand;
 * - `caseClockMoveMs`: how far this merge moves the entries of the device whose clock gave the case its start and end;
 * - `unanswered`: whether the merge must wait for a clock question;
 * - `settlement`: what `settleMerge` needs.
 */
export function planMerge({stored, incoming, decisions = {}}) {
  const {caseId, createdOn, clockMoves = []} = stored;
  const rows = matchVersions(stored, incoming, decisions.versions ?? {});
  const clocks = planClocks(rows, {createdOn, clockMoves}, decisions.moves ?? {});
  const moved = new Map(
    clocks
      .filter(({moveMs}) => moveMs !== 0)
      .flatMap((clock) => clock.rows.map((row) => [row, moveEntry(row.entry, clock.moveMs)])),
  );
  const results = rows.map((row) => (moved.has(row) ? {...row, entry: moved.get(row)} : row));
  const entries = results.map((row) => row.entry);
  const knownMs = new Map(clocks.map(({source, memory}) => [source, memory?.moveMs]));
  const clockQuestions = clocks
    .filter(({asks}) => asks)
    .map(({source, suggestion, answered}) => ({source, ...suggestion, answered}));
  return {
    added: entries.filter((entry, index) => !rows[index].stored).sort(compareEntries),
    skippedCount: sumOf(rows, (row) => (row.stored && row.incoming && !row.conflict ? 1 : 0)),
    conflicts: listConflicts(rows, entries, knownMs),
    duplicates: findDuplicates(entries),
    clockQuestions,
    movableSources: clocks
      .filter((clock) => clock.rows.length > 0)
      .map(({source, moveMs, suggestion, rows: own}) => ({
        source,
        entryCount: own.length,
        moveMs,
        suggestedMs: suggestion?.moveMs ?? null,
      })),
    caseClockMoveMs: (knownMs.get(createdOn) ?? 0) - (clockMoves.find(({source}) => source === createdOn)?.moveMs ?? 0),
    unanswered: clockQuestions.some(({answered}) => !answered),
    settlement: {caseId, clocks, changes: results.filter((row) => row.overridden || row.entry !== row.stored)},
  };
}
