import {useEffect} from 'react';
import {offerToPagePrint} from '../../../device/print/PagePrint';
import {withProgress} from '../../../prompts/Progress';
import {tell, tellUntilDismissed} from '../../../prompts/Toasts';
import {words} from '../../../wording';

// The report and the table load when they are first needed, which keeps them out of the launch.

const MANY_CASES = 100;

/** While the caller is mounted, a browser's own Print gives the case's whole report. */
export function useBrowserPrint(caseId) {
  useEffect(
    () =>
      offerToPagePrint(async () => {
        const {paperOf} = await import(/* webpackChunkName: "report" */ '../document/Current');
        return () => paperOf(caseId);
      }),
    [caseId],
  );
}

/** Export table: hands over one CSV row for each of these cases, given as their details. */
export async function exportTable(cases) {
  if (cases.length === 0) {
    tell(words.table.empty);
    return;
  }
  try {
    const unreadable = await withProgress(words.files.exporting, cases.length >= MANY_CASES, async () => {
      const {deliverTable} = await import(/* webpackChunkName: "table" */ '../document/TableFile');
      return deliverTable(cases);
    });
    if (unreadable > 0) {
      tellUntilDismissed(words.table.leftOut(unreadable));
    }
  } catch {
    tellUntilDismissed(words.files.exportFailed);
  }
}
