import {present} from '../../../device/clock';
import {deliverFiles} from '../../../device/files';
import {APP_ID} from '../../../record/Schema';
import {readCases} from '../../../state/Records';
import {dayOf} from '../../../time/Display';
import {writeTable} from './Table';

/** Hands the table of these cases to the share sheet or the browser. Resolves with how many could not be read. */
export async function deliverTable(caseIds) {
  const records = (await readCases(caseIds)).filter(Boolean);
  await deliverFiles([{name: `${APP_ID}-cases-${dayOf(present())}.csv`, text: writeTable(records, present())}]);
  return caseIds.length - records.length;
}
