import {present} from '../../../device/clock';
import {useRecords} from '../../../state/Records';
import {describeCase} from './Content';
import {writePaper} from './Paper';
import {writeText} from './PlainText';

function contentNow(caseId) {
  const {records, settings} = useRecords.getState();
  return describeCase(records[caseId], present(), settings.clock24h);
}

// An open case's report as it stands at this moment.

export const paperOf = (caseId) => writePaper(contentNow(caseId));
export const textOf = (caseId) => writeText(contentNow(caseId));
