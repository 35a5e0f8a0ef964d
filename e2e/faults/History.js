import {expect} from '@playwright/test';
import {readRows} from '../support/RawRows';

function itemsUnder(rows, prefix) {
  const pageNumber = (key) => Number(key.split(':')[2] ?? 0);
  return Object.keys(rows)
    .filter((key) => key.startsWith(prefix))
    .sort((a, b) => pageNumber(a) - pageNumber(b))
    .flatMap((key) => JSON.parse(rows[key]));
}

/**
 * Checks, in the stored rows of a case, that the history is neither ahead of the entries nor behind them: every step is
 * whole, each entry that was merged in or changed has the stamp that its last line gives, and none that was taken out
 * is there.
 */
export async function auditHistory(page, caseId) {
  const rows = await readRows(page);
  const lines = itemsUnder(rows, `history:${caseId}`);
  const [headings, changes] = [true, false].map((isHeading) => lines.filter((line) => 'cause' in line === isHeading));
  expect(headings.flatMap(({step, changeCount}) => Array(changeCount).fill(step))).toEqual(
    changes.map(({step}) => step),
  );

  const told = {};
  for (const {id, after} of changes) {
    if (after === null) {
      delete told[id];
    } else if ('editedAt' in after) {
      told[id] = after.editedAt;
    }
  }
  const entries = itemsUnder(rows, `entries:${caseId}`).filter(
    ({id, here, editedAt}) => !here || editedAt || id in told,
  );
  expect(told).toEqual(Object.fromEntries(entries.map(({id, editedAt}) => [id, editedAt])));
}
