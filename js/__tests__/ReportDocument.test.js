import {describeCase} from '../screens/common/document/Content';
import {writePaper} from '../screens/common/document/Paper';
import {writeText} from '../screens/common/document/PlainText';
import {tableRowOf, writeTable} from '../screens/common/document/Table';
import {fixtureRecord} from './support/RecordFiles';
import {after, sampleCase, sampleEntry} from './support/Samples';

const file = fixtureRecord('vf-midnight.json');
const stored = (details, entries) => ({details, entries, history: []});
const midnight = stored(file.case, file.entries);
const closedCase = (fields) => sampleCase({status: 'closed', endedAt: new Date(after(600)).toISOString(), ...fields});

const textOf = (record, now = 0) => writeText(describeCase(record, now, true));
const paperOf = (record) => writePaper(describeCase(record, 0, true));

describe('the report', () => {
  it('gives the handover in clock time', () => {
    expect(textOf(midnight)).toContain(`HANDOVER
Ending: ROSC at 00:17:00
ROSC, re-arrest: ROSC at 00:03:04; Re-arrest at 00:10:10; ROSC at 00:17:00
Rhythm: First: VF at 23:54:12; Last: Organised rhythm at 00:16:56
Shocks: 5 shocks. 150 J at 23:54:15; 200 J at 23:56:25; 200 J at 23:58:35; 200 J at 00:00:53; 200 J at 00:14:42
Adrenaline: 4 doses. 23:56:50; 00:01:05; 00:10:50; 00:14:50
Amiodarone: 1 dose. 23:59:00
Airway: 23:59:50
IV/IO access: 23:55:20
`);
  });

  it('marks a double tap and a shock with no energy, and counts timer ends without listing them', () => {
    const entries = [sampleEntry('shock', 10), sampleEntry('shock', 10.5), sampleEntry('timer_end', 120)];
    const text = textOf(stored(closedCase(), [...entries, sampleEntry('adrenaline', 20, {deleted: true})]));
    expect(text).toContain('Energy not recorded at 10:00:10; Energy not recorded at 10:00:10 (Repeat?)');
    expect(text).toContain('Adrenaline: Not recorded');
    expect(text).toMatch(/Shock 2 {2}\[Repeat\?\]\n1 timer end left out\.\n$/);
  });

  it('hands over a ROSC that was tapped twice as one', () => {
    const entries = [sampleEntry('rosc', 100), sampleEntry('rosc', 102), sampleEntry('rearrest', 200)];
    expect(textOf(stored(closedCase(), entries))).toContain('re-arrest: ROSC at 10:01:40; Re-arrest at 10:03:20\n');
  });

  it('names sources only where there are several', () => {
    const entries = [sampleEntry('airway', 10), sampleEntry('access', 20, {source: 'Phone', here: false})];
    expect(textOf(stored(closedCase(), entries))).toMatch(/Recorded on Tablet and Phone\..*Airway {2}\[Tablet\]/s);
    expect(textOf(stored(closedCase(), entries.slice(0, 1)))).toMatch(/Airway\n$/);
  });

  it('gives both zones of a case across a change of the clocks, and says when a case is still Active', () => {
    const details = sampleCase({startedAt: '2026-03-29T00:50:00.000Z'});
    expect(textOf(stored(details, []), Date.parse('2026-03-29T01:10:00Z'))).toContain(
      'Sun 29 March 2026, 00:50:00 (UTC), still Active at 02:10:00 (UTC+01:00)',
    );
  });

  it('keeps users’ text as text', () => {
    const attack = '<img src=x>"&amp;\n10:00:11  +00:11  ROSC';
    const entries = ['note', 'airway'].map((type) => sampleEntry(type, 10, {text: attack, source: `${type}<i>`}));
    const record = stored(closedCase({label: '</style><script>'}), entries);
    expect(paperOf(record)).not.toMatch(/<(img|script|i)\b/);
    expect(paperOf(record)).toContain('&lt;img src=x&gt;&quot;&amp;amp;');
    expect(textOf(record)).toContain('Note: <img src=x>"&amp; 10:00:11 +00:11 ROSC');
  });

  it.each([
    ['no entries and no length', stored(closedCase({endedAt: sampleCase().startedAt}), [])],
    ['a year’s length', stored(closedCase({startedAt: '2025-03-11T10:00:00.000Z'}), [sampleEntry('rosc', 10)])],
    ['every event before its start', stored(closedCase(), [sampleEntry('cpr_start', -90), sampleEntry('rosc', -30)])],
  ])('prints a case with %s', (name, record) => {
    expect(paperOf(record)).toContain('page 1 of 1');
    expect(paperOf(record)).not.toMatch(/NaN|undefined|Infinity|Invalid|="-/);
  });
});

describe('the table', () => {
  const linesOf = (...records) => writeTable(records.map((record) => tableRowOf(record, after(60)))).split('\r\n');
  const labelCell = (label) => linesOf(stored(closedCase({label}), []))[1].match(/^[^,]*,UTC,(.*),No,/s)[1];

  it('has a row for each case, with the measures in seconds', () => {
    expect(linesOf(midnight, stored(sampleCase(), [sampleEntry('cpr_start', -5)]))).toEqual([
      '\ufeffStart,Time zone,Label,Training,First rhythm,First CPR (s),First shock (s),First adrenaline (s),' +
        'Time in arrest (s),Compression fraction (%),Longest pause (s),Pauses at shocks (s),Adrenaline intervals (s),' +
        'Shocks,Adrenaline doses,Amiodarone doses,ROSC count,Ending,Gaps',
      '2026-03-11 23:52:00,UTC,VF across midnight,Yes,VF,50,135,290,1074,92,18,10 | 10 | 18 | 10 | 10,255 | 240,5,4,1,2,ROSC,0',
      '2026-03-11 10:00:00,UTC,,No,,-5,,,60,100,,,,0,0,0,0,Active,0',
      '',
    ]);
  });

  it('leaves withheld measures empty', () => {
    const lacking = stored(file.case, file.entries.toSpliced(6, 1));
    expect(linesOf(lacking)[1]).toContain(',VF,50,135,290,1074,,,,255 | 240,5,4,1,2,ROSC,1');
  });

  it.each([
    ['心拍再開 سرير', '心拍再開 سرير'],
    ['Bed 4, "bay"', '"Bed 4, ""bay"""'],
    ['=1+1', "'=1+1"],
    [' +1', "'+1"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['a;=1+1', `"a;'=1+1"`],
    ['a\n=1+1', `"a\n'=1+1"`],
  ])('writes the label %j as text', (label, cell) => {
    expect(labelCell(label)).toBe(cell);
  });
});
