import {storage} from '../../js/wording/Storage';
import {cases} from '../../js/wording/Cases';
import {expect} from '../support/Fixtures';
import {control, tap} from '../support/ShortCase';
import {endCase, tapShowing} from '../support/Steps';
import {exportedEntries} from '../support/Transfers';

/** The ways to spoil a stored text. */
export const damages = {
  unparsable: (text, random) => text.slice(0, random.whole(1, text.length - 1)),
  'wrong-shaped': (text, random) => random.pick(['{}', '7', '"text"', '[{"id":1}]', `{"value":${text}}`]),
};

const reports = (part) => (page) => expect(control(page, 'storage-notice')).toContainText(part);

const inSettings =
  (...ids) =>
  (page) =>
    tap(page, 'open-cases', 'open-settings', ...ids, 'go-back', 'case-row');

async function endAndReopen(page) {
  await endCase(page);
  await tap(page, 'reopen-case');
}

const opensFromList = (closed) => async (page) => {
  await tap(page, 'open-cases');
  await tapShowing(page, 'case-row', cases.unreadable);
  await reports(storage.parts.details)(page);
  expect(await exportedEntries(page)).toEqual(closed.entries);
  await tap(page, 'go-back', 'case-row');
};

/**
 * One key of each kind, given the exports of an Active case of several pages and of an earlier, Closed one. `check`
 * sees that the damage is reported, and `rewrite` makes a change that belongs under the key, if a tap does not.
 * Both start and end on the Live panel.
 */
export const targetsFor = ({case: {id}}, closed) => [
  // The Active case is found without this key, so there is no loss to report.
  {key: 'active', rewrite: endAndReopen},
  {key: 'settings', check: reports(storage.parts.settings), rewrite: inSettings('sound-on')},
  {
    key: 'phrases',
    check: reports(storage.parts.phrases),
    rewrite: inSettings('edit-phrases', 'phrase-down', 'go-back'),
  },
  {key: `case:${id}`, check: reports(storage.parts.details)},
  {
    key: `timer:${id}`,
    check: reports(storage.parts.timer),
    rewrite: (page) => tap(page, 'open-timer', 'timer-preset-300', 'timer-start'),
  },
  {key: `entries:${id}`, check: reports(storage.parts.entries(100))},
  {key: `entries:${id}:1`, check: reports(storage.parts.entries(100))},
  {key: `history:${id}`, check: reports(storage.parts.history)},
  {key: `case:${closed.case.id}`, check: opensFromList(closed)},
];
