import {present} from '../../../device/clock';
import {deliverFiles} from '../../../device/files';
import {APP_ID} from '../../../record/Schema';
import {visitCases} from '../../../state/Records';
import {dayOf} from '../../../time/Dates';
import {tableRowOf, writeTable} from './Table';

/**
 * Hands the table of these cases (their details) to the share sheet or the browser. Resolves with how many could not be
 * read.
 */
export async function deliverTable(cases) {
  const now = present();
  const rows = [];
  await visitCases(cases, (record) => record && rows.push(tableRowOf(record, now)));
  await deliverFiles([{name: `${APP_ID}-cases-${dayOf(now)}.csv`, text: writeTable(rows)}]);
  return cases.length - rows.length;
}
