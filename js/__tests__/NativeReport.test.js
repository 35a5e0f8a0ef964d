import {createMemoryStore} from './support/MemoryStore';
import {launchNativeApp, PHONE, TABLET} from './support/NativeApp';
import {fixtureBytes} from './support/RecordFiles';

let app;

beforeEach(() => jest.useFakeTimers({now: Date.parse('2026-04-01T00:00Z')}));

afterEach(() => {
  app.kill();
  jest.useRealTimers();
});

describe.each([
  ['ios', TABLET],
  ['android', PHONE],
])('on %s', (os, size) => {
  it('draws, prints and copies the report, and shares the table', async () => {
    app = await launchNativeApp(os, createMemoryStore(), size);
    const {picker, printer, clipboard, sheet} = app.device;
    picker.choose({name: 'case.json', content: fixtureBytes('vf-midnight.json')});
    await app.tap('import-json', 'export-table');
    await app.pass(1000);
    expect(sheet.offers.at(-1)[0].text).toContain('VF across midnight,Yes,VF,50,135,290,1074,92,18,');

    await app.tap('case-row', 'open-report');
    await app.pass(100);
    expect(app.texts('measure-fraction')).toEqual(['Compression fraction 92% Estimated from taps']);
    expect(app.screen.UNSAFE_getAllByType('RNSVGRect')).toHaveLength(8 + 2);

    await app.tap('report-print', 'report-copy');
    expect(printer.jobs).toEqual([
      {html: expect.stringMatching(/default-src 'none'.*page 3 of 3/s), margins: expect.anything()},
    ]);
    expect(printer.jobs[0].html).not.toMatch(/https?:|url\(|\ssrc=/);
    expect(clipboard.text).toContain('Time in arrest: 17 min 54 s');
  });
});
