import {countAfterEnd, doubtsAboutEntryTime, doubtsAboutSpan, endsFor} from '../record/CaseEnds';
import {
  closingAt,
  closingAtLastEntry,
  durationOf,
  entryTimeLimits,
  entryTimeProblem,
  newStartLimits,
  reopening,
} from '../record/Cases';
import {toIso} from '../record/Instants';
import {brokenLimit} from '../time/Limiting';
import {after, sampleCase, sampleEntry, START} from './support/Samples';

const DAY = 86400;
const closed = sampleCase({status: 'closed', endedAt: toIso(after(600))});

describe('ending a case', () => {
  const reopened = {...closed, ...reopening(closed, after(DAY))};
  const offers = (details, entries, seconds) =>
    endsFor({details, entries}, after(seconds)).map(({reason, at}) => [reason, (at - START) / 1000]);
  const addedNextDay = (type, seconds) => sampleEntry(type, seconds, {createdAt: toIso(after(DAY + 5))});

  it('restores the earlier end after a look, a note, a timer, a late entry, a merge or an undone tap', () => {
    const entries = [
      sampleEntry('note', DAY + 7),
      sampleEntry('timer_end', DAY + 8),
      addedNextDay('airway', 300),
      sampleEntry('shock', DAY + 9, {deleted: true}),
      sampleEntry('shock', DAY + 9, {here: undefined}),
    ];
    expect(offers(reopened, entries, DAY + 60)).toEqual([['earlier', 600]]);
  });

  it('ends now after a new event', () =>
    expect(offers(reopened, [sampleEntry('rearrest', DAY + 9)], DAY + 60)).toEqual([['now', DAY + 60]]));

  it('offers an event that was added after the earlier end, whatever notes came with it', () =>
    expect(offers(reopened, [addedNextDay('rosc', 700), sampleEntry('note', DAY + 9)], DAY + 60)[0]).toEqual([
      'lastEntry',
      700,
    ]));

  it('offers the last entry first once it is over 30 minutes old', () => {
    const entries = [sampleEntry('note', 900), sampleEntry('rosc', 600), sampleEntry('shock', 2000, {deleted: true})];
    expect(offers(sampleCase(), entries, 2700)).toEqual([['now', 2700]]);
    expect(offers(sampleCase(), entries, 2701)).toEqual([
      ['lastEntry', 900],
      ['now', 2701],
    ]);
  });

  it('takes no note that was made long after the last event for the end', () => {
    const entries = [sampleEntry('rosc', 600), sampleEntry('note', 900), sampleEntry('note', DAY)];
    expect(offers(sampleCase(), entries, DAY + 9)[0]).toEqual(['lastEntry', 900]);
    expect(closingAtLastEntry(sampleCase(), entries).endedAt).toBe(toIso(after(900)));
  });

  it('never ends before the start', () => {
    const active = sampleCase();
    expect(offers(active, [], -3600)).toEqual([['now', 0]]);
    expect(closingAt(active, toIso(after(-3600))).endedAt).toBe(active.startedAt);
    expect(durationOf(active, after(-3600))).toBe(0);
  });
});

it('works a length from the whole seconds shown', () =>
  expect(durationOf(sampleCase({startedAt: toIso(after(0.9))}), after(60.1))).toBe(60000));

it('allows an entry from an hour before the start until now', () => {
  const problems = [-3600.001, -3600, 900, 900.001].map((s) =>
    entryTimeProblem(toIso(after(s)), entryTimeLimits(closed, after(900))),
  );
  expect(problems).toEqual(['longBeforeStart', null, null, 'future']);
});

it('counts the events after a Closed case’s end, but not notes, timers or deleted ones', () => {
  const entries = [
    sampleEntry('shock', 600.7),
    sampleEntry('rosc', 601),
    sampleEntry('note', 700),
    sampleEntry('timer_end', 700),
    sampleEntry('shock', 800, {deleted: true}),
  ];
  expect([countAfterEnd(closed, entries), countAfterEnd(sampleCase(), entries)]).toEqual([1, 0]);
});

it('allows a start from 24 hours ago until now', () => {
  const problems = [-DAY - 1, -DAY, 0, 1].map((seconds) => brokenLimit(after(seconds), newStartLimits(START)));
  expect(problems).toEqual(['startTooEarly', null, null, 'future']);
});

describe('a corrected time', () => {
  const entries = [sampleEntry('cpr_start', 20.5), sampleEntry('rosc', 500.5), sampleEntry('note', 590)];
  const span = (start, end) => ({start: after(start), end: after(end)});
  const listed = (doubts) => doubts.map(({doubt, ms}) => `${doubt} ${ms / 1000}`);

  it.each([
    [20, 500, []],
    [-1800, 3600, []],
    [21, 600, ['startAfterFirst 1']],
    [0, 499, ['endBeforeLast 1']],
    [-365 * DAY, 600, [`veryLong ${365 * DAY + 600}`]],
    [0, DAY, [`veryLong ${DAY}`]],
  ])('from %d s to %d s raises %j', (start, end, doubts) =>
    expect(listed(doubtsAboutSpan(entries, span(0, 600), span(start, end)))).toEqual(doubts),
  );

  it('raises nothing about what is left alone, made shorter or has no entries', () => {
    expect(doubtsAboutSpan(entries, span(100, DAY), span(100, DAY - 60))).toEqual([]);
    expect(doubtsAboutSpan([], span(0, 600), span(100, 200))).toEqual([]);
  });

  it('raises an entry over an hour after a Closed case’s end', () => {
    expect(listed(doubtsAboutEntryTime(closed, after(4201)))).toEqual(['longAfterEnd 3601']);
    expect([...doubtsAboutEntryTime(closed, after(4200)), ...doubtsAboutEntryTime(sampleCase(), after(DAY))]).toEqual(
      [],
    );
  });
});
