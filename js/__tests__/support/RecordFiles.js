import fs from 'node:fs';
import path from 'node:path';
import {createEntry} from '../../record/Entries';
import {readRecordFile} from '../../record/file/ReadRecordFile';
import {CASE_ID, START} from './GeneratedArrests';

const folder = path.join(__dirname, '../fixtures/cases');

export const fixtureNames = (subfolder) => fs.readdirSync(path.join(folder, subfolder));
export const fixtureBytes = (name) => fs.readFileSync(path.join(folder, name));
export const fixtureRecord = (name) => readRecordFile(fixtureBytes(name)).record;
export const readText = (text) => readRecordFile(Buffer.from(text));

/** Takes a number and returns an id that sorts as the number does. */
export const numberedId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** Builds the entry with that number, tapped `s` seconds into the case. */
export function tapped(number, source, type, s, fields = {}) {
  const at = START + s * 1000;
  return {...createEntry({id: numberedId(number), caseId: CASE_ID, type, at, now: at, source}), ...fields};
}
