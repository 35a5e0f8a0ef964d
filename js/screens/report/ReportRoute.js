import {useEffect, useState} from 'react';
import {withProgress} from '../../prompts/Progress';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';
import {isLarge} from '../common/flows/FileFlows';
import {useBackAction} from '../common/frame/BackAction';
import {leave} from '../common/frame/Leaving';
import {Screen} from '../common/frame/Screen';
import {ReportScreen} from './ReportScreen';

/** A large case shows progress until its Report is drawn. */
export function ReportRoute({navigation, route}) {
  const {caseId} = route.params;
  const [waits, setWaits] = useState(() => isLarge(useRecords.getState().records[caseId].entries));
  useEffect(() => {
    if (waits) {
      withProgress(words.report.preparing, true, () => setWaits(false));
    }
  }, [waits]);
  const back = useBackAction(() => leave(navigation));
  return waits ? <Screen lastActions={[back]} /> : <ReportScreen caseId={caseId} back={back} />;
}
