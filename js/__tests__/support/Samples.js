import {createCase} from '../../record/Cases';
import {createEntry} from '../../record/Entries';
import {seededRandom} from './SeededRandom';

export const newId = seededRandom('samples').id;

export const START = Date.parse('2026-03-11T10:00:00.000Z');

/** The instant some seconds after START, in ms. */
export const after = (seconds) => START + seconds * 1000;

export const sampleCase = (fields) => ({
  ...createCase({id: newId(), startedAt: START, now: START, deviceName: 'Tablet'}),
  ...fields,
});

/** An entry that was logged on this device some seconds after START. */
export const sampleEntry = (type, seconds, {caseId = newId(), ...fields} = {}) => ({
  ...createEntry({id: newId(), caseId, type, at: after(seconds), now: after(seconds), source: 'Tablet'}),
  here: true,
  ...fields,
});
