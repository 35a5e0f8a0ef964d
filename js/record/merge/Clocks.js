import {isLoggedHere} from '../Entries';
import {toMs} from '../Instants';
import {groupBy} from './Lists';
import {compareClocks, SAME_OFFSET_MS} from './matching/Offset';
import {tellingOf} from './matching/Telling';
import {recorderOf} from './Recorders';
import {readShifts} from './Shifts';

// Every two of these are compared. Further recorders can still be set by hand.
const MOST_COMPARED = 6;

// A record this short cannot show that a clock is wrong, so its possible duplicates are taken as they stand.
const TOO_FEW_TO_DOUBT = 3;

/** A case's start and end in ms, plus an amount. */
export const spanOf = ({startedAt, endedAt, status}, plusMs) => ({
  start: toMs(startedAt) + plusMs,
  end: status === 'closed' && endedAt ? toMs(endedAt) + plusMs : null,
});

/**
 * Takes rows (see `matchVersions`) and the stored case. Returns a clock for each recorder: `{id, name, rows, ownsCase,
 * isLive}` and the results of `readShifts`. The first is the one that stays: this device's while it is recording, since
 * its later taps and running times are on that clock, or else the case's own, from which its start was read.
 */
export function clocksOf(rows, details, {isOtherCase} = {}) {
  const clocks = Array.from(
    groupBy(rows, ({entry}) => recorderOf(entry)),
    ([id, own]) => ({id, name: own[0].entry.source, rows: own, ...readShifts(own, details)}),
  );
  const isOwners = ({entry, stored}) => entry.source === details.createdOn && (stored || !isOtherCase);
  const owner = clocks.find(({rows: own}) => own.some(isOwners));
  const isEventHere = ({entry}) => isLoggedHere(entry) && entry.type !== 'note';
  const live = details.status === 'active' && clocks.find(({rows: own}) => own.some(isEventHere));
  const ranked = clocks.sort(
    (a, b) => Boolean(b.rows[0].stored) - Boolean(a.rows[0].stored) || b.rows.length - a.rows.length,
  );
  const ordered = new Set([live, owner, ...ranked].filter(Boolean));
  return Array.from(ordered, (clock) => ({...clock, ownsCase: clock === owner, isLive: clock === live}));
}

/** Gives each clock its `timed` entries, `{entry, ms}` at its base shift, and the `telling` that they make. */
export const withTellings = (clocks, details, origins) =>
  clocks.map((clock) => {
    const {id, rows, shifts, baseMs, storedMs, ownsCase} = clock;
    const timed = rows.map(({entry}, index) => ({entry, ms: toMs(entry.at) + baseMs - shifts[index]}));
    const origin = origins.find((known) => known.id === id);
    const ownSpan = origin && {start: origin.start && origin.start + baseMs, end: origin.end && origin.end + baseMs};
    return {...clock, timed, telling: tellingOf(timed, ownsCase ? spanOf(details, baseMs - storedMs) : ownSpan)};
  });

export const isSameOffset = (ms, otherMs) => Math.abs(ms - otherMs) <= SAME_OFFSET_MS;

/** The link between two recorders, from the first to the second, or undefined. */
export function linkBetween(links, from, to) {
  const back = links.find((link) => link.from === to && link.to === from);
  return back
    ? {...back, from, to, apartMs: -back.apartMs}
    : links.find((link) => link.from === from && link.to === to);
}

/** The links with one in place of any between the same recorders. */
export const withLink = (links, link) => [...links.filter((old) => !linkBetween([old], link.from, link.to)), link];

/**
 * Compares the clocks two by two, but for those that `isKnown(from, to)`. Returns a finding for each two:
 * `{from, to, apartMs, score, clear, doubtful}`, where `doubtful` says that they are probably not in step.
 */
export function compareAll(clocks, isKnown = () => false) {
  const compared = clocks.filter(({telling}) => telling.size > 0).slice(0, MOST_COMPARED);
  return compared.flatMap((a, index) =>
    compared
      .slice(index + 1)
      .filter((b) => !isKnown(a.id, b.id))
      .map((b) => {
        const {moveMs, score, clear, likelyInStep} = compareClocks(a.telling, b.telling);
        const doubtful = !likelyInStep && Math.min(a.telling.size, b.telling.size) > TOO_FEW_TO_DOUBT;
        return {from: a.id, to: b.id, apartMs: moveMs + b.baseMs - a.baseMs, score, clear, doubtful};
      }),
  );
}

/**
 * How the recorders of some stored entries stand to each other. Returns `{groupOf(recorder), isDoubtful(a, b)}`.
 * Recorders of one group have settled clocks; between doubtful ones, entries within 3 s may well be there by chance.
 */
export function standingOf(entries, details, {origins, links}) {
  const rows = entries.map((entry) => ({entry, stored: entry}));
  const clocks = clocksOf(rows, details);
  const isKnown = (from, to) => linkBetween(links, from, to);
  const areAllKnown = clocks.every((a, index) => clocks.slice(index + 1).every((b) => isKnown(a.id, b.id)));
  const findings = areAllKnown ? [] : compareAll(withTellings(clocks, details, origins), isKnown);
  // A recorder with only some of its entries moved is on no one clock.
  const isWhole = ({rows: own, shifts, baseMs}) =>
    own.every(({entry}, index) => entry.deleted || isSameOffset(shifts[index], baseMs));
  const bases = new Map(clocks.filter(isWhole).map(({id, baseMs}) => [id, baseMs]));
  const holds = ({from, to, apartMs}) => isSameOffset(bases.get(to) - bases.get(from), apartMs);
  const known = [...links, ...findings.filter(({clear}) => clear)];
  const leaders = new Map();
  const groupOf = (id) => (leaders.has(id) ? groupOf(leaders.get(id)) : id);
  for (const {from, to} of known.filter(holds)) {
    if (groupOf(from) !== groupOf(to)) {
      leaders.set(groupOf(to), groupOf(from));
    }
  }
  const doubts = [...known.filter((link) => !holds(link)), ...findings.filter(({doubtful}) => doubtful)];
  return {groupOf, isDoubtful: (a, b) => groupOf(a) !== groupOf(b) && Boolean(linkBetween(doubts, a, b))};
}
