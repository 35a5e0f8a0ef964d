import {SMALL_TEXT} from '../theme/Shapes';
import {createMemoryStore} from './support/MemoryStore';
import {launchNativeApp, PHONE} from './support/NativeApp';
import {fixtureBytes} from './support/RecordFiles';

let app;

beforeEach(() => jest.useFakeTimers({now: Date.parse('2026-04-01T12:00Z')}));

afterEach(() => {
  app.kill();
  jest.useRealTimers();
});

/** A view and those around it, as far as a scroller, which has room for anything. */
function viewsAround(node) {
  if (!node || node.type === 'RCTScrollView') {
    return [];
  }
  return [...(typeof node.type === 'string' ? [node] : []), ...viewsAround(node.parent)];
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/**
 * The words on screen that double in size but have no room to: they are held to a number of lines, or are inside a view
 * of a set height. Jest lays nothing out, so this reads the styles.
 */
function cutTexts() {
  const {StyleSheet} = require('react-native');
  const limitsHeight = ({props}) => {
    const {height, maxHeight} = StyleSheet.flatten(props.style) ?? {};
    return props.numberOfLines > 0 || typeof (height ?? maxHeight) === 'number';
  };
  const doubling = app.screen
    .queryAllByText(/[a-z]{2}/)
    .filter(({props}) => StyleSheet.flatten(props.style).fontSize >= 2 * SMALL_TEXT);
  expect(doubling.length).toBeGreaterThan(0);
  return doubling.filter((text) => viewsAround(text).some(limitsHeight)).map(textOf);
}

it('lets every text that follows a font scale of 2 take the room that it needs', async () => {
  app = await launchNativeApp('android', createMemoryStore(), {...PHONE, fontScale: 2});
  const cut = {};
  async function visit(testID, ...taps) {
    await app.tap(...taps);
    await app.pass(100);
    expect(app.texts(testID)).not.toEqual([]);
    cut[testID] = cutTexts();
  }
  app.device.picker.choose({name: 'case.json', content: fixtureBytes('copy-a.json')});
  await visit('case-row', 'import-json');
  app.device.picker.choose({name: 'case.json', content: fixtureBytes('copy-b.json')});
  await visit('conflict-row', 'case-row', 'merge-file');
  await visit('timeline-row', 'merge-apply');
  await visit('entry-save', 'timeline-row');
  await visit('report', 'go-back', 'open-report');
  await visit('energy-preset', 'go-back', 'go-back', 'open-settings');
  await visit('new-case-save', 'go-back', 'new-case');
  await visit('phrase', 'new-case-save', 'open-phrases');
  await visit('timer-start', 'go-back', 'open-timer');
  await visit('dialog', 'go-back', 'log-shock', 'end-case');
  expect(Object.entries(cut).filter(([, texts]) => texts.length > 0)).toEqual([]);
});
