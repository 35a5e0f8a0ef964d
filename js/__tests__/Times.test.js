import fc from 'fast-check';
import {dayOf, showZone} from '../time/Dates';
import {showClock, showElapsed, showPreset, showSpan} from '../time/Display';
import {readTime} from '../time/Reading';

// The tests run in Europe/London, where clocks went forward on 29 March 2026 and back on 25 October 2026, at 01:00 UTC.

function read(text, near, options) {
  const {value, problem} = readTime({text, shown: Date.parse(near), clock24h: true, ...options});
  return problem?.rule ?? new Date(value).toISOString();
}

it.each([
  [0, '00:00'],
  [999, '00:00'],
  [3599999, '59:59'],
  [3600000, '1:00:00'],
  [25 * 3600000 + 61000, '25:01:01'],
  [-30000, '-00:30'],
  [-400, '00:00'],
])('shows %d ms as %s', (ms, shown) => expect(showSpan(ms)).toBe(shown));

it.each([
  ['23:56:00.100', '+01:00'],
  ['23:55:00.000', '+00:00'],
  ['23:54:59.999', '-00:01'],
  ['23:54:30.950', '-00:30'],
])('shows %s as %s from a start at 23:55:00.900', (time, shown) =>
  expect(showElapsed('2026-03-11T23:55:00.900Z', `2026-03-11T${time}Z`)).toBe(shown),
);

it.each([
  ['2026-01-10T00:05:07.999Z', '00:05:07', '12:05:07 am'],
  ['2026-01-10T12:00:00.000Z', '12:00:00', '12:00:00 pm'],
  ['2026-07-10T20:09:00.000Z', '21:09:00', '9:09:00 pm'],
])('shows %s as %s or %s', (instant, ...shown) =>
  expect([showClock(instant, true), showClock(instant, false)]).toEqual(shown),
);

it('names the zone as it was at an instant', () =>
  expect(['2026-01-10T12:00Z', '2026-07-10T12:00Z'].map(showZone)).toEqual(['UTC', 'UTC+01:00']));

it('shows presets as they are spoken', () => expect([10, 125, 600].map(showPreset)).toEqual(['0:10', '2:05', '10:00']));

describe('a typed time', () => {
  const morning = '2026-01-10T09:00:00.250Z';

  it.each([
    '9:05:07',
    '09:05:07',
    '090507',
    '90507',
    '09.05.07',
    ' 9 05 07 ',
    '９：０５：０７',
    '٠٩:٠٥:٠٧',
    '\u200f۰۹:۰۵:۰۷',
    '०९०५०७',
    '9:05:07 AM',
    '9:05:07a.m.',
  ])('reads %j', (text) => expect(read(text, morning)).toBe('2026-01-10T09:05:07.000Z'));

  it.each([
    ['9:05', '2026-01-10T09:05:00.000Z'],
    ['0905', '2026-01-10T09:05:00.000Z'],
    ['8:05:07 pm', '2026-01-10T20:05:07.000Z'],
    ['12:00:01 am', '2026-01-10T00:00:01.000Z'],
    ['12:00:01 pm', '2026-01-10T12:00:01.000Z'],
    ['13:00:00 pm', '2026-01-10T13:00:00.000Z'],
  ])('reads %j as %s', (text, instant) => expect(read(text, morning)).toBe(instant));

  it.each(['', '9', '24:00:00', '9:60:00', '9:05:60', '9:5:7', '13:00:00 am', 'soon', '9:05:07:01'])(
    'refuses %j',
    (text) => expect(read(text, morning)).toBe('notATime'),
  );

  it('keeps its milliseconds when left alone', () => expect(read('09:00:00', morning)).toBe(morning));

  it('lands on the nearest day', () => {
    expect(read('23:59:30', '2026-03-12T00:01:00Z')).toBe('2026-03-11T23:59:30.000Z');
    expect(read('00:01:00', '2026-03-11T23:59:30Z')).toBe('2026-03-12T00:01:00.000Z');
  });

  it('lands within its limits, unless it only just misses them', () => {
    const now = Date.parse(morning);
    const limits = {first: now - 86400000, last: now};
    expect(read('20:00:00', morning, {limits})).toBe('2026-01-09T20:00:00.000Z');
    expect(read('10:00:01', morning, {limits})).toBe('2026-01-09T10:00:01.000Z');
    expect(read('09:05:00', morning, {limits})).toBe('2026-01-10T09:05:00.000Z');
    expect(read('2:00:00', morning, {limits, clock24h: false})).toBe('2026-01-10T02:00:00.000Z');
    expect(read('10:30:00', morning, {limits, clock24h: false})).toBe('2026-01-09T22:30:00.000Z');
  });

  it('lands nearest any of a case’s events, unless it is left alone', () => {
    const around = ['2026-01-06T08:00:00Z', '2026-01-06T22:00:00Z'].map(Date.parse);
    expect(read('08:05:00', morning, {around})).toBe('2026-01-06T08:05:00.000Z');
    expect(read('00:30:00', morning, {around})).toBe('2026-01-07T00:30:00.000Z');
    expect(read('09:00:00', morning, {around})).toBe(morning);
  });

  it('lands on a chosen day', () => {
    expect(read('23:59:30', '2026-03-12T00:01:00Z', {day: '2026-03-12'})).toBe('2026-03-12T23:59:30.000Z');
    expect(read('09:00:00', morning, {day: '2026-02-30'})).toBe('notADate');
  });

  it('stays in its half of the day on a 12-hour display', () => {
    const evening = '2026-01-10T21:00:00Z';
    expect(read('9:05:07', evening, {clock24h: false})).toBe('2026-01-10T21:05:07.000Z');
    expect(read('9:05:07', evening, {clock24h: false, day: '2026-01-08'})).toBe('2026-01-08T21:05:07.000Z');
    expect(read('11:59:00', '2026-01-10T12:01:00Z', {clock24h: false})).toBe('2026-01-10T11:59:00.000Z');
    expect(read('10:05:07 am', evening, {clock24h: false})).toBe('2026-01-10T10:05:07.000Z');
  });

  it('is refused in the hour that going forward skips', () => {
    expect(read('01:30:00', '2026-03-29T00:55:00Z')).toBe('skippedTime');
    expect(read('02:00:30', '2026-03-29T00:55:00Z')).toBe('2026-03-29T01:00:30.000Z');
  });

  it('is the nearer of the two in the hour that going back repeats', () => {
    expect(read('01:30:00', '2026-10-25T00:25:00Z')).toBe('2026-10-25T00:30:00.000Z');
    expect(read('01:30:00', '2026-10-25T01:25:00Z')).toBe('2026-10-25T01:30:00.000Z');
    expect(read('01:59:00', '2026-10-25T01:01:00Z')).toBe('2026-10-25T00:59:00.000Z');
  });

  it('reads back whatever was shown, near either change of the clocks', () => {
    const change = fc.constantFrom(Date.parse('2026-03-29T01:00Z'), Date.parse('2026-10-25T01:00Z'));
    const seconds = (most) => fc.integer({min: -most, max: most});
    fc.assert(
      fc.property(
        change,
        seconds(90000),
        seconds(1500),
        fc.boolean(),
        fc.boolean(),
        (at, from, by, clock24h, dated) => {
          const near = at + from * 1000;
          const wanted = near + by * 1000;
          const day = dated ? dayOf(wanted) : null;
          expect(readTime({text: showClock(wanted, clock24h), day, shown: near, clock24h})).toEqual({value: wanted});
        },
      ),
      {seed: 3, numRuns: 2000},
    );
  });
});
