import {settleWithin} from '../SettleWithin';

// A sheet that cannot open says so at once. One that has opened may never answer.
const SHEET_REFUSAL_MS = 500;

/** Turns a share sheet's answer into what `deliverFiles` resolves. Rejects if the sheet does not open. */
export async function deliveryBy(sheetAnswer) {
  await settleWithin(sheetAnswer, SHEET_REFUSAL_MS);
  return {handedOver: sheetAnswer.catch(() => false)};
}
