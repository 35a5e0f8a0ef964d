/** Opens the browser's print dialog, which takes the document that the screen offers through `offerToPagePrint`. */
export async function printDocument() {
  window.print();
}
