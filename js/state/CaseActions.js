import {onDeviceClock, present} from '../device/clock';
import {pause} from '../device/Pause';
import {endsFor} from '../record/CaseEnds';
import {closingAt, createCase, reopening, withOneActive} from '../record/Cases';
import {stopped} from '../record/Countdown';
import {compareText, toIso} from '../record/Instants';
import {addCase, removeCase} from '../storage/Changes';
import {newId} from './Ids';
import {activeRecord, recordChange, repository} from './Records';
import {endTimerIfDue} from './TimerActions';

/** Closes the Active case at an instant (ms), and stops its timer. */
export function endActiveCase(endedAt) {
  endTimerIfDue(endedAt);
  const end = ({details, timer}) => ({details: closingAt(details, toIso(endedAt)), timer: stopped(timer)});
  repository().saveWithRetry(recordChange(repository().latest().activeId, end));
}

/** Closes the Active case, if there is one, at the end that was named when the user was asked (ms). */
function makeWay(askedAt) {
  const active = activeRecord(repository().latest());
  if (active) {
    endActiveCase(endsFor(active, askedAt)[0].at);
  }
}

/** Starts a case from `{label, training, startedAt (ms)}`, in place of the Active one (see `makeWay`). */
export function startCase(fields, askedAt) {
  makeWay(askedAt);
  const {deviceName} = repository().latest().settings;
  const details = createCase({...fields, id: newId(), now: onDeviceClock(present()), deviceName});
  return repository().saveWithRetry(addCase({...details, unexported: true}));
}

/** Makes a Closed case Active, in place of the Active one (see `makeWay`). */
export function reopenCase(caseId, askedAt) {
  makeWay(askedAt);
  const now = onDeviceClock(present());
  const reopen = ({details, timer}) => ({details: reopening(details, now), timer: stopped(timer)});
  return repository().saveWithRetry(recordChange(caseId, reopen));
}

/** Corrects a case's label, Training flag, start or end. That also confirms details that had to be rebuilt. */
export const correctCase = (caseId, details) =>
  repository().saveWithRetry(recordChange(caseId, () => ({details: {...details, rebuilt: undefined}, cause: 'edit'})));

/** Removes a case whole. Rejects if storage refuses. */
export const deleteCase = (caseId) => repository().saveOnce(removeCase(caseId));

/** Reads a case so that a screen can show it. Resolves with whether it could be read. */
export async function openCase(caseId) {
  await repository().openCase(caseId);
  return Boolean(repository().latest().records[caseId]);
}

export const listCases = () => repository().listCases();

/** Reads the case list ahead of need, a little at a time so that no tap waits for it. */
export const listCasesAhead = () => repository().listCases(() => pause(5));

/** Every case's details, newest first, with unreadable ones last. */
export function allCases({listing, records, activeId}) {
  const unopened = listing.filter(({id}) => !(id in records));
  const opened = Object.values(records).flatMap((record) => record?.details ?? []);
  return [...unopened, ...opened]
    .map((details) => withOneActive(details, activeId))
    .sort((a, b) => compareText(b.startedAt ?? '', a.startedAt ?? ''));
}
