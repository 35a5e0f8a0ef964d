import {withProgress} from '../../../prompts/Progress';
import {tell, tellUntilDismissed} from '../../../prompts/Toasts';
import {words} from '../../../wording';

const MANY_CASES = 100;

/** Export table: hands over one CSV row for each of these cases, given as their details. */
export async function exportTable(cases) {
  if (cases.length === 0) {
    tell(words.table.empty);
    return;
  }
  try {
    const unreadable = await withProgress(words.files.exporting, cases.length >= MANY_CASES, async () => {
      const {deliverTable} = await import('../document/TableFile');
      return deliverTable(cases);
    });
    if (unreadable > 0) {
      tellUntilDismissed(words.table.leftOut(unreadable));
    }
  } catch {
    tellUntilDismissed(words.files.exportFailed);
  }
}
