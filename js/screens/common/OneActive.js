import {ask} from '../../controls/Questions';
import {endActiveCase} from '../../state/CaseActions';
import {activeRecord, useRecords} from '../../state/Records';
import {words} from '../../wording';
import {nameCase} from './Naming';

/** If a case is Active, asks to close it and does. Resolves with whether another case may now become Active. */
export async function makeWayForCase() {
  const data = useRecords.getState();
  const active = activeRecord(data);
  if (!active) {
    return true;
  }
  const confirmed = await ask({
    title: words.cases.closeFirstTitle,
    body: words.cases.closeFirstBody(nameCase(active.details, data.settings.clock24h)),
    confirm: words.cases.closeAndGoOn,
  });
  if (confirmed) {
    endActiveCase();
  }
  return confirmed;
}
