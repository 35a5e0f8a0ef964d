import {wasAddedLater} from '../record/AddedLater';
import {reviseEntry} from '../record/Entries';
import {toIso} from '../record/Instants';
import {after, sampleEntry} from './support/Samples';

const madeAfter = (seconds, type, fields) => sampleEntry(type, 0, {createdAt: toIso(after(seconds)), ...fields});

it('marks what came through Add entry, however soon, and after an edit too', () => {
  const added = madeAfter(5, 'shock', {addedLater: true});
  expect([added, reviseEntry(added, {energyJ: 200}, after(9))].map(wasAddedLater)).toEqual([true, true]);
});

it('does not mark a corrected time, a slowly typed note or a timer that ended unwatched', () => {
  const corrected = reviseEntry(madeAfter(0.1, 'adrenaline'), {at: toIso(after(-60))}, after(9));
  const entries = [corrected, madeAfter(200, 'note', {addedLater: false}), madeAfter(200, 'timer_end')];
  expect(entries.map(wasAddedLater)).toEqual([false, false, false]);
});

it('marks an entry from a file that was made over a minute after its time', () => {
  expect([60, 60.001].map((seconds) => wasAddedLater(madeAfter(seconds, 'shock')))).toEqual([false, true]);
});
