import {correctedEntries} from '../record/Corrections';
import {reviseEntry} from '../record/Entries';
import {toMs} from '../record/Instants';
import {lastLogged, tickerRows} from '../record/LastLogged';
import {noOffers} from '../record/Offers';
import {after, sampleEntry} from './support/Samples';

const rowsOf = (entries, offers) => tickerRows(lastLogged(entries, {...noOffers, ...offers}), entries);
const shownOf = (entries, offers) => rowsOf(entries, offers).map((row) => row.entry);

it('lists the last five logged here in the order of logging, whatever their times or what was merged', () => {
  const own = [10, 20, 30, 40, 50, -3600].map((seconds) => sampleEntry('airway', seconds));
  const merged = sampleEntry('shock', 9999, {here: undefined});
  expect(shownOf([...own, merged])).toEqual(own.slice(1).reverse());
});

it('keeps an undone row only while it offers Restore', () => {
  const [kept, undone] = [sampleEntry('airway', 1), sampleEntry('access', 2, {deleted: true})];
  expect(shownOf([kept, undone], {undoUntil: {[undone.id]: after(12)}})).toEqual([undone, kept]);
  expect(shownOf([kept, undone])).toEqual([kept]);
});

it('numbers shocks by time, leaving out undone ones', () => {
  const entries = [sampleEntry('shock', 50), sampleEntry('shock', 5, {deleted: true}), sampleEntry('shock', 10)];
  expect(rowsOf(entries).map((row) => row.number)).toEqual([1, 2]);
});

it('marks the same tile or phrase within a second as a repeat', () => {
  const entries = [
    sampleEntry('adrenaline', 0),
    sampleEntry('adrenaline', 1),
    sampleEntry('adrenaline', 2.001),
    sampleEntry('note', 3, {text: 'a'}),
    sampleEntry('note', 3.1, {text: 'b'}),
    sampleEntry('note', 3.2, {text: 'a'}),
  ];
  expect(rowsOf(entries).map((row) => row.repeat)).toEqual([true, false, false, false, true]);
});

it('moves a stamp forward on a clock set back', () => {
  const undone = reviseEntry(sampleEntry('shock', 100), {deleted: true}, after(0));
  const restored = reviseEntry(undone, {deleted: false}, after(0));
  expect([undone, restored].map((entry) => toMs(entry.editedAt) - after(100))).toEqual([1, 2]);
});

it('leaves out an entry that is held back', () => {
  const [dose, end] = [sampleEntry('adrenaline', 1), sampleEntry('timer_end', 2)];
  expect(shownOf([dose, end], {held: [end.id]})).toEqual([dose]);
});

it('hands a deleted repeat’s energy to the shock that it repeats, unless that has its own', () => {
  const repeat = sampleEntry('shock', 0.3, {energyJ: 200});
  const energiesAfter = (first) =>
    correctedEntries([first, repeat], repeat, {deleted: true}, after(5)).map(({id, energyJ}) => [id, energyJ]);
  const bare = sampleEntry('shock', 0);
  expect(energiesAfter(bare).slice(1)).toEqual([[bare.id, 200]]);
  expect(energiesAfter(sampleEntry('shock', 0, {energyJ: 150}))).toHaveLength(1);
  expect(energiesAfter(sampleEntry('shock', -1))).toHaveLength(1);
});
