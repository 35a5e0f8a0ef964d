import {create} from 'zustand';
import {present} from '../device/clock';
import {questionAbout} from '../record/LiveQuestions';
import {nextDeadline, nextOffers, noOffers} from '../record/Offers';
import {activeRecord, repository} from './Records';
import {betweenTaps, untilShownOrSlow} from './Repaints';

/** What the Live panel offers now (see record/Offers.js). */
export const useOffers = create(() => noOffers);

// The offers that actions build on. They are ahead of the store while the write that goes with an event is under way.
let latest = noOffers;

function apply(event) {
  const record = activeRecord(repository().latest());
  latest = nextOffers(latest, event, {now: present(), question: record ? questionAbout(record) : null});
}

const show = () => useOffers.setState(latest, true);

export function tellOffers(event) {
  apply(event);
  show();
}

/** As `tellOffers`, for an event that comes with a write: both are shown in one repaint. Resolves once they are. */
export function tellOffersWith(written, event) {
  apply(event);
  return untilShownOrSlow(written).finally(show);
}

/** The instant (ms) at which an offer will next run out, or Infinity. */
export const offersDeadline = () => nextDeadline(latest);

export function expireOffers() {
  apply({type: 'timePassed'});
  betweenTaps(show);
}

export function withdrawOffers() {
  latest = noOffers;
  show();
}

export const closeChoices = () => tellOffers({type: 'dismissed'});
