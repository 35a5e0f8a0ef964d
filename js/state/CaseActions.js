import {createCase, ending, reopening, withOneActive} from '../record/Cases';
import {stopped} from '../record/Countdown';
import {compareText} from '../record/Instants';
import {addCase, removeCase} from '../storage/Changes';
import {newId} from './Ids';
import {resetPanel} from './Panel';
import {recordChange, repository} from './Records';
import {settleTimer} from './TimerActions';

/** Closes the Active case, if there is one, and stops its timer. */
export function endActiveCase() {
  settleTimer();
  resetPanel();
  const now = Date.now();
  const {activeId} = repository().latest();
  if (activeId) {
    const end = ({details, entries, timer}) => ({details: ending(details, entries, now), timer: stopped(timer)});
    repository().keep(recordChange(activeId, end));
  }
}

/** Starts a case from `{label, training, startedAt (ms)}`, closing the Active one first. */
export function startCase(fields) {
  endActiveCase();
  const {deviceName} = repository().latest().settings;
  const details = createCase({...fields, id: newId(), now: Date.now(), deviceName});
  return repository().keep(addCase({...details, unexported: true}));
}

/** Makes a Closed case the Active one, closing the Active one first. */
export function reopenCase(caseId) {
  endActiveCase();
  const now = Date.now();
  const reopen = ({details, timer}) => ({details: reopening(details, now), timer: stopped(timer)});
  return repository().keep(recordChange(caseId, reopen));
}

/** Corrects a case's label, Training flag, start or end. */
export const correctCase = (caseId, details) =>
  repository().keep(recordChange(caseId, () => ({details: {...details, rebuilt: false}})));

/** Removes a case whole. Rejects if storage refuses. */
export const deleteCase = (caseId) => repository().attempt(removeCase(caseId));

/** Reads a case so that a screen can show it. Resolves with whether it could be read. */
export async function openCase(caseId) {
  await repository().openCase(caseId);
  return Boolean(repository().latest().records[caseId]);
}

export const listCases = () => repository().listCases();

/** Reads the case list ahead of need, a little at a time so that no tap waits for it. */
export const listCasesAhead = () => repository().listCases(() => new Promise((resolve) => setTimeout(resolve, 5)));

/** Every case's details, newest first, with unreadable ones last. */
export function allCases({listing, records, activeId}) {
  const unopened = listing.filter(({id}) => !(id in records));
  const opened = Object.values(records).flatMap((record) => record?.details ?? []);
  return [...unopened, ...opened]
    .map((details) => withOneActive(details, activeId))
    .sort((a, b) => compareText(b.startedAt ?? '', a.startedAt ?? ''));
}
