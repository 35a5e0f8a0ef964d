import {
  countAfterEnd,
  durationOf,
  ending,
  entryTimeLimits,
  entryTimeProblem,
  newStartProblem,
  reopening,
} from '../record/Cases';
import {toIso, toMs} from '../record/Instants';
import {after, sampleCase, sampleEntry, START} from './support/Samples';

const DAY = 86400;
const closed = sampleCase({status: 'closed', endedAt: toIso(after(600))});

describe('ending a case', () => {
  const reopened = {...closed, ...reopening(closed, after(DAY))};
  const endWith = (entries) => toMs(ending(reopened, entries, after(DAY + 60)).endedAt);

  it('restores the earlier end after a look, a late entry, a merge or an undone tap', () => {
    const late = {...sampleEntry('airway', 300), createdAt: toIso(after(DAY + 5))};
    const undone = sampleEntry('shock', DAY + 9, {deleted: true});
    const merged = sampleEntry('shock', DAY + 9, {here: undefined});
    expect(endWith([late, undone, merged])).toBe(after(600));
  });

  it('ends now after a new entry', () => expect(endWith([sampleEntry('rearrest', DAY + 9)])).toBe(after(DAY + 60)));

  it('never ends before the start', () => {
    const active = sampleCase();
    expect(ending(active, [], after(-3600)).endedAt).toBe(active.startedAt);
    expect(durationOf(active, after(-3600))).toBe(0);
  });
});

it('allows an entry from an hour before the start until now', () => {
  const problems = [-3600.001, -3600, 900, 900.001].map((s) =>
    entryTimeProblem(toIso(after(s)), entryTimeLimits(closed, after(900))),
  );
  expect(problems).toEqual(['longBeforeStart', null, null, 'future']);
});

it('counts the events after a Closed case’s end, but not notes or deleted ones', () => {
  const entries = [
    sampleEntry('shock', 600),
    sampleEntry('rosc', 601),
    sampleEntry('note', 700),
    sampleEntry('shock', 800, {deleted: true}),
  ];
  expect([countAfterEnd(closed, entries), countAfterEnd(sampleCase(), entries)]).toEqual([1, 0]);
});

it('allows a start from 24 hours ago until now', () => {
  const problems = [-DAY - 1, -DAY, 0, 1].map((seconds) => newStartProblem(after(seconds), START));
  expect(problems).toEqual(['startTooEarly', null, null, 'future']);
});
