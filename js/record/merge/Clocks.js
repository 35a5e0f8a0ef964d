import {timings} from '../../catalog/Limits';
import {compareText} from '../Instants';
import {FEWEST_PAIRS, findClockOffset, toTrack} from './ClockSearch';
import {latestCreation, moveEntry, recallMove} from './KnownMoves';
import {groupBy, highest, sumOf} from './Lists';
import {countPairs, sharedKinds, timesByKind} from './Pairing';

// Every two of these are compared. Further sources can still be moved by hand.
const MOST_SOURCES_SEARCHED = 6;

const liveEntries = (rows) => rows.map((row) => row.entry).filter((entry) => !entry.deleted);

// The case's start and end were read from the clock of the device that created it, so that clock stays. After it,
// what is already here stays rather than what arrives.
function clocksOf(rows, {createdOn, clockMoves}, moves) {
  const fileIds = new Set(rows.filter((row) => row.incoming).map((row) => row.entry.id));
  const clocks = Array.from(
    groupBy(rows, (row) => row.entry.source),
    ([source, own]) => ({
      source,
      rows: own,
      ...recallMove(source, own, clockMoves, fileIds),
      isCaseClock: source === createdOn,
      storedCount: sumOf(own, (row) => Number(row.stored !== null)),
      inFile: own.some((row) => row.incoming),
      hasNews: own.some((row) => row.arrives),
      decidedMs: Number.isFinite(moves[source]) ? Math.round(moves[source]) : null,
    }),
  );
  return clocks.sort(
    (a, b) =>
      Number(b.isCaseClock) - Number(a.isCaseClock) ||
      b.storedCount - a.storedCount ||
      b.rows.length - a.rows.length ||
      compareText(a.source, b.source),
  );
}

// The search sees a known move as made, unless the user has said otherwise.
function trackOf({rows, offer, decidedMs}) {
  const offered = new Set(offer?.rows);
  return toTrack(rows.map((row) => (offered.has(row) ? moveEntry(row.entry, decidedMs ?? offer.moveMs) : row.entry)));
}

// Sets each clock against the placed one with which it pairs best, so that a third device follows the second even if
// it never overlapped the first. Returns a Map, in that order, from each clock to `{track, link}`.
function linkClocks(clocks) {
  const searched = clocks.filter((clock) => clock.rows.length >= FEWEST_PAIRS).slice(0, MOST_SOURCES_SEARCHED);
  const placed = new Map();
  let waiting = searched.length > 1 ? searched.map((clock) => ({clock, track: trackOf(clock), link: null})) : [];
  while (waiting.length > 0) {
    const next = highest(waiting, ({link}) => link?.paired ?? 0);
    placed.set(next.clock, next);
    waiting = waiting.filter((other) => other !== next);
    for (const other of waiting) {
      const found = findClockOffset(other.track, next.track);
      if (found && found.paired > (other.link?.paired ?? 0)) {
        other.link = {...found, to: next.clock};
      }
    }
  }
  return placed;
}

function evidenceFor(rows, moveMs, against, track, againstMs) {
  const entries = liveEntries(rows);
  const kinds = track ? sharedKinds(timesByKind(entries), track.live) : [];
  return {
    against,
    total: entries.length,
    pairedIfMoved: countPairs(kinds, moveMs - againstMs),
    pairedUnmoved: countPairs(kinds, -againstMs),
  };
}

function knownMoveOutcome(clock, placed) {
  const {offer, memory, decidedMs} = clock;
  const evidence = Array.from(placed.values())
    .filter((other) => other.clock !== clock)
    .map((other) => evidenceFor(offer.rows, offer.moveMs, other.clock.source, other.track, 0));
  const moveMs = decidedMs ?? 0;
  return {
    suggestion: {
      moveMs: offer.moveMs,
      reason: offer.movesBack ? 'movedBothWays' : 'remembered',
      ...(highest(evidence, (some) => some.pairedIfMoved) ?? evidenceFor(offer.rows, offer.moveMs, null)),
    },
    asks: true,
    rows: offer.rows,
    moveMs,
    totalMs: offer.movesBack ? memory.moveMs + moveMs : moveMs || memory.moveMs,
    needsNote: moveMs !== 0 && (offer.movesBack || moveMs !== memory.moveMs),
    leadMs: 0,
  };
}

function wholeSourceOutcome(clock, placed, outcomes) {
  const {rows, memory, decidedMs} = clock;
  const link = placed.get(clock)?.link;
  const againstMs = link ? outcomes.get(link.to).leadMs : 0;
  const foundMs = link ? link.moveMs + againstMs : 0;
  const suggestion =
    Math.abs(foundMs) > timings.duplicateMs
      ? {
          moveMs: foundMs,
          reason: 'found',
          ...evidenceFor(rows, foundMs, link.to.source, placed.get(link.to).track, againstMs),
        }
      : null;
  // A file that brings neither source anything new does not repeat a question that was answered before.
  const asks = suggestion !== null && (clock.hasNews || link.to.hasNews || againstMs !== 0);
  const madeAlready = !clock.hasNews && decidedMs === memory?.lastMs && decidedMs !== foundMs;
  const allowed = asks || (clock.inFile && !clock.isCaseClock);
  const moveMs = allowed && !madeAlready ? (decidedMs ?? 0) : 0;
  return {
    suggestion,
    asks,
    rows: allowed ? rows : [],
    moveMs,
    totalMs: (memory?.moveMs ?? 0) + moveMs,
    needsNote: moveMs !== 0,
    leadMs: asks && decidedMs === null ? foundMs : moveMs,
  };
}

function memoryAfter({source, rows, memory, offer}, {moveMs, totalMs}) {
  const userDecided = offer !== null || (memory !== null && rows.some((row) => row.overridden));
  if (!userDecided && moveMs === 0) {
    return memory;
  }
  return {
    source,
    moveMs: totalMs,
    lastMs: moveMs || memory.lastMs,
    noteId: memory?.noteId ?? null,
    seenUpTo: latestCreation(rows.map((row) => row.entry)),
  };
}

/**
 * Takes the rows of `matchVersions`, the stored `{createdOn, clockMoves}` and the user's moves in ms by source.
 * Returns for each source `{source, suggestion, asks, answered, rows, moveMs, needsNote, memory}`: what to ask, the
 * rows that a move applies to, the move decided (0 for none) and what the case is to remember.
 */
export function planClocks(rows, stored, moves) {
  const clocks = clocksOf(rows, stored, moves);
  const placed = linkClocks(clocks);
  const outcomes = new Map();
  for (const clock of new Set([...placed.keys(), ...clocks])) {
    outcomes.set(clock, clock.offer ? knownMoveOutcome(clock, placed) : wholeSourceOutcome(clock, placed, outcomes));
  }
  return Array.from(outcomes, ([clock, outcome]) => ({
    ...outcome,
    source: clock.source,
    answered: clock.decidedMs !== null,
    memory: memoryAfter(clock, outcome),
  }));
}
