const inPlaceOfApp = `<style>
#paper { display: none }
@media print {
  html, body { height: auto; overflow: visible }
  #root { display: none }
  #paper { display: block }
}
</style>`;

const offers = [];
const paper = Object.assign(document.createElement('div'), {id: 'paper'});

// The document stays after printing, because Safari lays it out again while its dialog is open.
function fillPaper() {
  const write = offers.at(-1);
  if (write) {
    paper.innerHTML = inPlaceOfApp + write();
    document.body.append(paper);
  }
}

window.addEventListener('beforeprint', fillPaper);
// Developer tools show the print styles without firing beforeprint.
window.matchMedia('print').addEventListener('change', ({matches}) => matches && !paper.isConnected && fillPaper());

/**
 * Has the browser's own Print give a document in place of the screen. `write()` returns its HTML at the moment of
 * printing. Returns a function that withdraws the offer.
 */
export function offerToPagePrint(write) {
  offers.push(write);
  return () => {
    offers.splice(offers.indexOf(write), 1);
    paper.remove();
    paper.replaceChildren();
  };
}
