import {timings} from '../../catalog/Limits';
import {isSameOffset, linkBetween, withLink} from './Clocks';
import {highest} from './Lists';
import {countPairs} from './matching/Offset';
import {shifted} from './Shifts';

// What the user set stands. So does an earlier finding, unless the records now say something else.
function linksAfter(links, findings) {
  const isNews = ({from, to, apartMs, clear}) => {
    const known = linkBetween(links, from, to);
    return clear && !known?.byHand && !isSameOffset(known?.apartMs, apartMs);
  };
  return findings
    .filter(isNews)
    .map(({from, to, apartMs}) => ({from, to, apartMs, byHand: false}))
    .reduce(withLink, links);
}

// Each clock is set against the placed one that it is surest of, so that a third device follows the second even if it
// never overlapped the first. Returns the clocks in that order, each with its `link` and the clock that it is
// `against`.
function inOrderOfPlacing(clocks, links, findings) {
  const byId = new Map(clocks.map((clock) => [clock.id, clock]));
  const strengthOf = ({from, to, byHand}) => (byHand ? Infinity : (linkBetween(findings, from, to)?.score ?? 0));
  const placed = new Map();
  const nextLink = () => {
    const outwards = links.map(({from, to}) => linkBetween(links, ...(placed.has(from) ? [from, to] : [to, from])));
    const open = outwards.filter(({from, to}) => placed.has(from) && !placed.has(to) && byId.has(to));
    return highest(open, strengthOf);
  };
  for (const clock of clocks) {
    if (!placed.has(clock.id)) {
      placed.set(clock.id, clock);
      for (let link = nextLink(); link; link = nextLink()) {
        placed.set(link.to, {...byId.get(link.to), link, against: placed.get(link.from)});
      }
    }
  }
  return [...placed.values()];
}

// A name that is new here, and takes over in the file from one that is placed, was most likely one device renamed.
function predecessorOf({rows, telling, baseMs, fileMs}, placed) {
  const gapTo = (other) => {
    const [first, last] = [other.telling.first, other.telling.last].map((ms) => ms - other.baseMs + other.fileMs);
    return Math.max(telling.first - baseMs + fileMs - last, first - (telling.last - baseMs + fileMs));
  };
  const inFile = placed.filter((other) => other.rows.some(({incoming}) => incoming) && gapTo(other) >= 0);
  return rows[0].stored ? undefined : highest(inFile, (other) => -gapTo(other));
}

const isWorthMoving = (ms) => Math.abs(ms) > timings.duplicateMs;

function suggestedShift(clock, aims, placed) {
  const {link, against, baseMs, fileMs, isLive} = clock;
  const before = predecessorOf(clock, placed);
  const carriedMs = before ? fileMs + aims.get(before.id) - before.fileMs : baseMs;
  const linkedMs = link && aims.get(against.id) + link.apartMs;
  const shiftMs = !link || (before && isSameOffset(linkedMs, carriedMs)) ? carriedMs : linkedMs;
  // Two that are in step already move as one.
  const inStepMs = link ? baseMs + aims.get(against.id) - against.baseMs : baseMs;
  return isLive ? 0 : ([baseMs, inStepMs].find((ms) => !isWorthMoving(shiftMs - ms)) ?? shiftMs);
}

function offerFor(clock, shiftMs, aims) {
  const {rows, shifts, baseMs, against, telling} = clock;
  const moves = shifts.filter((ms, index) => ms !== shiftMs && !rows[index].entry.deleted).map((ms) => shiftMs - ms);
  const isWhole = shiftMs !== baseMs;
  if (!isWhole && !moves.some(isWorthMoving)) {
    return null;
  }
  const pairedAt = (ms) => countPairs(against.telling, telling, ms - baseMs - aims.get(against.id) + against.baseMs);
  return {
    moveMs: isWhole ? shiftMs - baseMs : moves[0],
    count: moves.length,
    reason: clock.isLive ? 'live' : isWhole ? (against ? 'found' : 'follows') : 'remembered',
    evidence: isWhole && against && {of: telling.size, ifMoved: pairedAt(shiftMs), unmoved: pairedAt(baseMs)},
  };
}

/**
 * Takes the clocks, what is known and found of them, and a Map of the user's answers by recorder: 'move', 'keep', or a
 * move by hand in ms. Returns `{clocks, links}`, each clock with its `answer`, the `offer` of a move or null, and the
 * `shiftMs` that all its entries are to have, or null to leave them.
 */
export function planMoves(clocks, known, findings, answers) {
  const isByHand = (id) => Number.isFinite(answers.get(id));
  const [stays] = clocks;
  const found = linksAfter(known, findings);
  const links = clocks
    .filter(({id}) => isByHand(id))
    .map(({id, baseMs}) => ({from: stays.id, to: id, apartMs: baseMs + answers.get(id) - stays.baseMs, byHand: true}))
    .reduce(withLink, found);
  const aims = new Map();
  const planned = [];
  for (const clock of inOrderOfPlacing(clocks, found, findings)) {
    const answer = answers.get(clock.id);
    const suggestedMs = suggestedShift(clock, aims, planned);
    const offer = offerFor(clock, suggestedMs, aims);
    aims.set(clock.id, isByHand(clock.id) ? clock.baseMs + answer : suggestedMs);
    const moves = isByHand(clock.id) || (answer === 'move' && offer !== null);
    planned.push({...clock, answer, offer, shiftMs: moves ? aims.get(clock.id) : null});
  }
  return {clocks: planned, links};
}

/**
 * Takes a clock of `planMoves`. Returns its rows with their entries moved as decided, and for any that is left behind
 * `leftBehindMs`: how far it would have to move to join the rest.
 */
export const movedRows = ({rows, shifts, shiftMs, baseMs}) =>
  rows.map((row, index) => {
    const fromMs = shifts[index];
    const aimMs = shiftMs ?? fromMs;
    const knowing = row.arrives && (baseMs !== 0 || row.entry.movedMs) ? {...row.entry, movedMs: fromMs} : row.entry;
    const entry = aimMs === fromMs ? knowing : shifted(row.entry, fromMs, aimMs);
    const leftBehindMs = (shiftMs ?? baseMs) - aimMs;
    return entry === row.entry && leftBehindMs === 0 ? row : {...row, entry, leftBehindMs};
  });
