import {useEffect} from 'react';
import {offerToPagePrint} from '../../../device/print/PagePrint';

/** While the caller is mounted, a browser's own Print gives the case's whole report, whose modules run only then. */
export function useBrowserPrint(caseId) {
  useEffect(() => offerToPagePrint(() => require('../document/Current').paperOf(caseId)), [caseId]);
}
