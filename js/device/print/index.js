import {printAsync} from 'expo-print';

// iOS takes its margins from here, in points. Android takes them from the document's own @page rule.
const margins = {top: 20, right: 20, bottom: 20, left: 20};
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

// The policy keeps the system's web view from fetching anything.
const head = `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">`;

/** Opens the system's print dialog for the HTML that `write()` returns. Rejects if it fails, but not on a cancel. */
export async function printDocument(write) {
  try {
    await printAsync({
      html: `<!doctype html><html lang="en"><head>${head}</head><body>${write()}</body></html>`,
      margins,
    });
  } catch (error) {
    if (error.code !== DISMISSED) {
      throw error;
    }
  }
}
