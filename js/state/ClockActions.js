import {correctClock, onDeviceClock, present, SLIGHT_CHANGE_MS} from '../device/clock';
import {followingDeviceClock, lastRecordedAt, totalJump} from '../record/ClockJumps';
import {editCase} from '../storage/Changes';
import {entryMadeHere} from './NewEntries';
import {tellOffersWith, withdrawOffers} from './Offers';
import {activeRecord, recordChange, repository} from './Records';

const active = () => activeRecord(repository().latest());

/** Notes a jump `{at, byMs}` of the device's clock in the Active case, which does not follow it. */
export function noteJump(jump, describe) {
  const {id: caseId, clockJumps: earlier} = active().details;
  const entry = entryMadeHere({caseId, type: 'note', at: jump.at, text: describe(jump.byMs), addedLater: false});
  const jumps = [...(earlier ?? []), {...jump, noteId: entry.id}];
  // A clock that has been put right again leaves nothing to allow for.
  const clockJumps = Math.abs(totalJump(jumps)) > SLIGHT_CHANGE_MS ? jumps : null;
  const written = repository().saveWithRetry(recordChange(caseId, () => ({added: [entry], details: {clockJumps}})));
  correctClock(-totalJump(clockJumps));
  tellOffersWith(written, {type: 'appLogged', entry});
}

/** Puts the present on the Active case's clock. If that was set back meanwhile, it goes on from the last entry. */
export function resumeCaseClock(describe) {
  const {clockJumps} = active().details;
  correctClock(-totalJump(clockJumps));
  const at = lastRecordedAt(active(), repository().latest().settings.deviceName) + 1;
  const byMs = present() - at;
  if (byMs < -SLIGHT_CHANGE_MS) {
    correctClock(-totalJump(clockJumps) - byMs);
    noteJump({at, byMs}, describe);
  }
}

export function keepCaseClock() {
  const acknowledge = ({details}) => ({
    details: {clockJumps: details.clockJumps?.map((jump) => ({...jump, acknowledged: true}))},
  });
  return repository().saveWithRetry(editCase(repository().latest().activeId, acknowledge));
}

/** Puts the Active case on the device's clock, with what has been logged since that jumped. */
export function takeDeviceClock(describe) {
  const now = onDeviceClock(present());
  const follow = (record) =>
    record.details.clockJumps && {cause: 'edit', ...followingDeviceClock(record, describe, now)};
  correctClock(0);
  withdrawOffers();
  return repository().saveWithRetry(recordChange(repository().latest().activeId, follow));
}
