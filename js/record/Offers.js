import {detailChoices} from '../catalog/Details';
import {timings} from '../catalog/Limits';
import {endsOfArrest} from './Counters';

// What the Live panel offers for a while and never stores. The strip has one `slot`, which is one of:
//   {kind: 'rest'}
//   {kind: 'choices', entryId, type, isEdit, corrects, openedAt, until}, with the ticker's corrections if it `corrects`
//   {kind: 'pause', until}, which is inert, so that a late tap on a choice is not the answer to a question
//   {kind: 'question', question}
// `undoUntil` has the deadline of each ticker row's Undo or Restore. `held` has the ids of entries that were logged by
// the app itself and wait to join the ticker, where they would move an Undo.

const rest = {kind: 'rest'};

export const noOffers = {slot: rest, undoUntil: {}, held: []};

export const hasChoices = (type) => type === 'shock' || type in detailChoices;

const pauseFrom = (now) => ({kind: 'pause', until: now + timings.lateTapMs});

const choicesFor = ({id, type}, now, forMs, how) => ({
  kind: 'choices',
  entryId: id,
  type,
  openedAt: now,
  until: now + forMs,
  ...how,
});

const withUndo = (offers, {id}, from) => ({...offers, undoUntil: {...offers.undoUntil, [id]: from + timings.undoMs}});

const withoutChoices = (offers, now) => (offers.slot.kind === 'choices' ? {...offers, slot: pauseFrom(now)} : offers);

const withoutChoicesFor = (offers, entryId, now) =>
  offers.slot.entryId === entryId ? withoutChoices(offers, now) : offers;

const isTickerBusy = ({slot, undoUntil}) => slot.corrects || Object.keys(undoUntil).length > 0;

function slotAfterLogging(slot, entry, {now, question}) {
  if (entry.type === 'shock') {
    return choicesFor(entry, now, timings.energyStripMs);
  }
  if (slot.type !== 'shock' && hasChoices(entry.type)) {
    return choicesFor(entry, now, timings.detailStripMs);
  }
  if (slot.type !== 'shock' && question && endsOfArrest.includes(entry.type)) {
    return {kind: 'question', question};
  }
  // The ticker goes back to its rows, to show the new entry.
  if (slot.corrects) {
    return hasChoices(slot.type) ? {...slot, corrects: false} : pauseFrom(now);
  }
  return slot;
}

const handlers = {
  timePassed: (offers) => offers,
  tapLogged: (offers, {entry}, world) => ({
    ...withUndo(offers, entry, world.now),
    slot: slotAfterLogging(offers.slot, entry, world),
  }),
  appLogged: (offers, {entry}, {now}) =>
    isTickerBusy(offers) ? {...offers, held: [...offers.held, entry.id]} : withUndo(offers, entry, now),
  madeUndoable: (offers, {entry, from}, {now}) =>
    withUndo(withoutChoicesFor(offers, entry.id, now), entry, from ?? now),
  correctionOpened(offers, {entry}, {now}) {
    // While the choices are still open from the entry's own tap, choosing completes it.
    const isEdit = offers.slot.entryId !== entry.id || offers.slot.isEdit;
    return {...offers, slot: choicesFor(entry, now, timings.detailStripMs, {isEdit, corrects: true})};
  },
  chosen: (offers, {entryId}, {now}) => withoutChoicesFor(offers, entryId, now),
  dismissed: (offers, _event, {now}) => withoutChoices(offers, now),
};

function slotAt(slot, {now, question}) {
  if (slot.until > now) {
    return slot;
  }
  if (slot.kind === 'choices') {
    return slotAt(pauseFrom(slot.until), {now, question});
  }
  if (slot.kind === 'question' && question) {
    return slot.question === question ? slot : pauseFrom(now);
  }
  return question ? {kind: 'question', question} : rest;
}

/** The offers as they stand at `now`. They are the same object unless something has changed. */
function offersAt(offers, world) {
  const standing = Object.entries(offers.undoUntil).filter(([, until]) => until > world.now);
  const slot = slotAt(offers.slot, world);
  const undoUntil =
    standing.length < Object.keys(offers.undoUntil).length ? Object.fromEntries(standing) : offers.undoUntil;
  const held = offers.held.length > 0 && !isTickerBusy({slot, undoUntil}) ? [] : offers.held;
  return slot === offers.slot && undoUntil === offers.undoUntil && held === offers.held
    ? offers
    : {slot, undoUntil, held};
}

/**
 * The offers after an event `{type: a name in handlers, ...}`. `world` has `now` (ms) and the `question` that the
 * record raises, or null.
 */
export const nextOffers = (offers, event, world) =>
  offersAt(handlers[event.type](offersAt(offers, world), event, world), world);

/** The instant (ms) at which the offers will next change by themselves, or Infinity. */
export const nextDeadline = ({slot, undoUntil}) => Math.min(slot.until ?? Infinity, ...Object.values(undoUntil));
