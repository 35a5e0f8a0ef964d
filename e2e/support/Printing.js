import {extractText} from 'unpdf';
import {expect} from './Fixtures';

/** Uses the browser's own Print, and resolves with the text of each page of the PDF. */
export async function printedPages(page, format = 'A4') {
  let pages;
  // A screen fetches the report's code just after it appears.
  await expect(async () => {
    ({text: pages} = await extractText(new Uint8Array(await page.pdf({format}))));
    expect(pages[0]).toContain('page 1 of');
  }).toPass();
  return pages;
}
