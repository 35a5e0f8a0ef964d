import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import fc from 'fast-check';
import * as v from 'valibot';
import {eventTypes} from '../catalog/EventTypes';
import {limits} from '../catalog/Limits';
import {compareEntries} from '../record/Entries';
import {recordJsonSchema} from '../record/file/JsonSchema';
import {readRecordFile, sizeProblem} from '../record/file/ReadRecordFile';
import {writeRecordFiles} from '../record/file/WriteRecordFiles';
import {toIso} from '../record/Instants';
import {caseSchema, entrySchema} from '../record/Schema';
import {describeFileProblem} from '../wording/FileProblems';
import {CASE_ID, START} from './support/GeneratedArrests';
import {MergingDevice} from './support/MergingDevice';
import {fixtureBytes, fixtureNames, fixtureRecord, readText, tapped} from './support/RecordFiles';

const cleanBytes = fixtureBytes('accepted/clean.json');
const clean = () => JSON.parse(cleanBytes.toString());
const theCase = {...clean().case, id: CASE_ID};
const inOrder = (record) => ({...record, entries: [...record.entries].sort(compareEntries)});
const refusal = ({problem}) => describeFileProblem(problem);
const docsFile = (name) => fs.readFileSync(path.join(__dirname, '../../docs', name));
const notes = (count, text) => Array.from({length: count}, (_, n) => tapped(n, 'Tablet', 'note', n, {text}));

function readChanged(change) {
  const file = clean();
  change(file);
  return readText(JSON.stringify(file));
}

const readWithEntry2 = (fields) => readChanged((file) => Object.assign(file.entries[1], fields));

describe('reading', () => {
  test.each(fixtureNames('accepted'))('%s gives the clean record', (name) => {
    expect(inOrder(fixtureRecord(`accepted/${name}`))).toEqual({case: clean().case, entries: clean().entries});
  });

  test.each([
    ['plain-text', 'not JSON, or is incomplete'],
    ['cut-short', 'not JSON, or is incomplete'],
    ['utf-16', 'not UTF-8 text'],
    ['another-app', 'not a record from this app'],
    ['newer-version', 'version is 2, and this app reads version 1'],
    ['no-time-zone', 'Entry 2\'s time ("at") has no time zone'],
    ['30-february', 'Entry 2\'s time ("at") is no real date'],
    ['energy-4000', 'Entry 2\'s energy ("energyJ") is outside 1 to 400 J'],
    ['one-id-two-entries', 'Entries 1 and 3 differ but share an id'],
  ])('%s is refused: %s', (name, cause) => {
    expect(refusal(readRecordFile(fixtureBytes(`refused/${name}.json`)))).toContain(cause);
  });

  test.each([
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452fffe7d', 'hex'), 'not JSON, or is incomplete'],
    [
      'a file cut inside a character',
      cleanBytes.subarray(0, cleanBytes.indexOf('心') + 1),
      'not JSON, or is incomplete',
    ],
    ['a record saved as Latin-1', Buffer.from(cleanBytes.toString().replace(/[^\0-\xff]/g, ''), 'latin1'), 'not UTF-8'],
  ])('%s is refused for its real cause', (_, bytes, cause) => {
    expect(refusal(readRecordFile(bytes))).toContain(cause);
  });

  test.each([
    '2026-03-14T08:01:01Z',
    '2026-03-14t08:01:01.0000000z',
    '2026-03-14 03:01:01,0 -0500',
    '2026-03-14T13:46:01+05:45',
    '2026-03-13T23:01:01-09',
    '20260314T080101Z',
  ])('the time %s is read', (at) => {
    expect(readWithEntry2({at}).record.entries[1].at).toBe('2026-03-14T08:01:01.000Z');
  });

  test('every date of the calendar is read, and no other', () => {
    const two = (number) => String(number).padStart(2, '0');
    for (const year of [1900, 2000, 2026, 2028]) {
      for (let month = 1; month <= 12; month += 1) {
        for (let day = 0; day <= 32; day += 1) {
          const exists = new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
          expect(v.is(entrySchema.entries.at, `${year}-${two(month)}-${two(day)}T00:00:00.000Z`)).toBe(exists);
        }
      }
    }
  });

  test.each([
    [{at: '14/03/2026 08:01'}, 'time ("at") is not an ISO date and time'],
    [{at: 1773475261000}, 'time ("at") is not an ISO date and time'],
    [{editedAt: '9999-12-31T23:59:59.999Z'}, 'edit time ("editedAt") is no real date'],
    [{id: '17'}, 'id is not a UUID'],
    [{type: 'atropine'}, 'type is not one that this app knows. It can be: cpr_start, cpr_pause,'],
    [{energyJ: 150.5}, 'energy ("energyJ") is not a whole number'],
    [{energyJ: 0}, 'energy ("energyJ") is outside 1 to 400 J'],
    [{text: 'x'.repeat(201)}, 'text is longer than 200 characters'],
    [{text: 7}, 'text is not text'],
    [{source: undefined}, 'device name ("source") is missing'],
    [{deleted: 'maybe'}, 'deleted mark ("deleted") is neither true nor false'],
  ])('fault %# names the entry and field', (fields, cause) => {
    expect(refusal(readWithEntry2(fields))).toContain(`Entry 2's ${cause}`);
  });

  test.each([
    [(file) => delete file.case, "The file's case is missing."],
    [(file) => delete file.schemaVersion, 'The file\'s version ("schemaVersion") is missing.'],
    [(file) => (file.entries = {}), 'is not a list'],
    [(file) => (file.entries[2] = 'shock'), 'Entry 3 is not a set of fields'],
    [(file) => (file.case.label = 'x'.repeat(41)), "The case's label is longer than 40 characters."],
  ])('fault %# outside an entry names its place', (change, cause) => {
    expect(refusal(readChanged(change))).toContain(cause);
  });

  test('text limits count characters', () => {
    const text = '🫀'.repeat(limits.noteLength);
    expect(readWithEntry2({text}).record.entries[1].text).toBe(text);
  });

  test('empty optional fields are absent, and quoted marks are read', () => {
    const {record} = readWithEntry2({energyJ: '', text: '', editedAt: '', deleted: 'TRUE'});
    expect(record.entries[1]).toMatchObject({energyJ: null, text: null, editedAt: null, deleted: true});
  });

  test('an entry listed twice counts once, with its later stamp', () => {
    const editedAt = '2026-03-14T09:00:00.000Z';
    const {record} = readChanged((file) => file.entries.push({...file.entries[0], editedAt}));
    expect(record.entries.map((entry) => entry.editedAt)).toEqual([editedAt, null, null]);
  });

  test('empty and deeply nested files are refused', () => {
    const nested = '['.repeat(500000) + ']'.repeat(500000);
    expect(refusal(readText(''))).toContain('empty');
    expect(refusal(readText('\ufeff \r\n'))).toContain('empty');
    expect(refusal(readText(nested))).toContain('not a record from this app');
    expect(refusal(readText(cleanBytes.toString().replace('"shock"', nested)))).toContain("Entry 2's type");
  });

  test('5 MB is read, and one byte more or 2 GB is not', () => {
    const padded = (size) => Buffer.concat([cleanBytes, Buffer.alloc(size - cleanBytes.length, ' ')]);
    expect(readRecordFile(padded(limits.fileBytes)).record.entries).toHaveLength(3);
    expect(refusal(readRecordFile(padded(limits.fileBytes + 1)))).toContain('larger than 5 MB');
    expect(refusal({problem: sizeProblem(2 * 1024 ** 3)})).toContain('larger than 5 MB');
  });

  test('5,001 entries are refused', () => {
    const result = readChanged((file) => (file.entries = notes(5001, 'x')));
    expect(refusal(result)).toBe('The file has 5,001 entries, and one file can hold 5,000.');
  });
});

describe('mutated exports', () => {
  function expectRecordOrRefusal({record, problem}) {
    if (problem) {
      expect(describeFileProblem(problem)).toMatch(/^(The|Entry|Entries) (?!.*(undefined|null|NaN|\[object)).*\.$/);
    } else {
      expect(v.parse(caseSchema, record.case)).toEqual(record.case);
      expect(readText(writeRecordFiles(record, START)[0].text).record).toEqual(inOrder(record));
    }
  }

  test('changed bytes end in a record or a refusal', () => {
    const splice = fc.tuple(fc.nat(cleanBytes.length), fc.nat(3), fc.uint8Array({maxLength: 3}));
    const property = fc.property(fc.array(splice, {minLength: 1, maxLength: 3}), (splices) => {
      const bytes = [...cleanBytes];
      splices.forEach(([at, removed, inserted]) => bytes.splice(at, removed, ...inserted));
      expectRecordOrRefusal(readRecordFile(Uint8Array.from(bytes)));
    });
    fc.assert(property, {seed: 1, numRuns: 1500});
  });

  test('changed values end in a record or a refusal', () => {
    const places = (file) =>
      [file, file.case, file.entries, ...file.entries].flatMap((owner) =>
        Object.keys(owner).map((key) => [owner, key]),
      );
    const likely = fc.constantFrom(undefined, ...places(clean()).map(([owner, key]) => owner[key]));
    const change = fc.tuple(fc.nat(places(clean()).length - 1), fc.oneof(fc.jsonValue(), likely));
    const property = fc.property(fc.array(change, {minLength: 1, maxLength: 2}), (changes) => {
      const result = readChanged((file) => {
        const all = places(file);
        changes.forEach(([index, value]) => (all[index][0][all[index][1]] = value));
      });
      expectRecordOrRefusal(result);
    });
    fc.assert(property, {seed: 2, numRuns: 1500});
  });
});

describe('writing', () => {
  test('any record is read back as it was', () => {
    const instant = fc.integer({min: -1e11, max: 1e13}).map(toIso);
    const text = (maxLength) => fc.string({unit: 'binary', minLength: 1, maxLength});
    const entry = fc.record({
      id: fc.uuid(),
      caseId: fc.constant(CASE_ID),
      at: instant,
      type: fc.constantFrom(...Object.keys(eventTypes)),
      energyJ: fc.option(fc.integer(limits.energyJ)),
      text: fc.option(text(limits.noteLength)),
      source: text(limits.deviceNameLength),
      createdAt: instant,
      editedAt: fc.option(instant),
      deleted: fc.boolean(),
    });
    const entries = fc.uniqueArray(entry, {selector: ({id}) => id});
    const property = fc.property(entries, fc.option(text(limits.labelLength)), instant, (some, label, endedAt) => {
      const record = {case: {...theCase, label, endedAt}, entries: some};
      expect(readText(writeRecordFiles(record, START)[0].text).record).toEqual(inOrder(record));
    });
    fc.assert(property, {seed: 3, numRuns: 200});
  });

  test('local keys stay on the device', () => {
    const {entries, ...file} = clean();
    const record = {case: {...file.case, eventCount: 3}, entries: entries.map((entry) => ({...entry, here: true}))};
    expect(JSON.parse(writeRecordFiles(record, Date.parse(file.exportedAt))[0].text)).toEqual(clean());
  });

  test('the name has the start, a short id, the time of export and the Training mark, and not the label', () => {
    const nameOf = (training) => writeRecordFiles({case: {...theCase, training}, entries: []}, START)[0].name;
    expect(nameOf(true)).toBe('resus-log-training-2026-03-14-0800Z-f3aed0b6-exported-2026-03-12-140000Z.json');
    expect(nameOf(false)).toBe('resus-log-2026-03-14-0800Z-f3aed0b6-exported-2026-03-12-140000Z.json');
  });

  test.each([
    ['5,000 long Japanese notes', notes(5000, '心'.repeat(200)), 1],
    ['5,001 entries', notes(5001, 'x'), 2],
    ['over 5 MB', notes(5000, '🫀'.repeat(200)), 2],
  ])('%s go out in files that merge back into one', (_, entries, count) => {
    const files = writeRecordFiles({case: theCase, entries}, START);
    expect(new Set(files.map(({name}) => name)).size).toBe(count);
    const device = new MergingDevice('Phone', {case: theCase, entries: []});
    files.reverse().forEach(({text}) => device.merge(readText(text).record));
    expect(JSON.stringify(inOrder(device).entries)).toBe(JSON.stringify(entries));
  });
});

describe('the published format', () => {
  const published = JSON.parse(docsFile('record.schema.json'));
  const validate = new Ajv({formats: {uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/}}).compile(published);

  test('the JSON Schema is current (npm run schema)', () => {
    expect(published).toEqual(recordJsonSchema());
  });

  test('the JSON Schema accepts an export and refuses faulty files', () => {
    expect(validate(JSON.parse(writeRecordFiles(fixtureRecord('copy-b.json'), START)[0].text))).toBe(true);
    for (const name of ['energy-4000', 'no-time-zone', '30-february', 'newer-version', 'another-app']) {
      expect(validate(JSON.parse(fixtureBytes(`refused/${name}.json`)))).toBe(false);
    }
  });

  test('the example is what the app writes', () => {
    const text = docsFile('example-record.json').toString();
    const [file] = writeRecordFiles(readText(text).record, Date.parse(JSON.parse(text).exportedAt));
    expect(file.text).toBe(text);
  });
});
