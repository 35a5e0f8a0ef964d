import {useEffect, useState} from 'react';
import {Message} from '../../controls/Message';
import {withProgress} from '../../prompts/Progress';
import {useRecords} from '../../state/Records';
import {words} from '../../wording';
import {isLarge} from '../common/flows/FileFlows';
import {useBackAction} from '../common/frame/BackAction';
import {leave} from '../common/frame/Leaving';
import {Screen} from '../common/frame/Screen';

const loadScreen = () => import(/* webpackChunkName: "report" */ './ReportScreen').catch(() => ({failed: true}));

/** Loads the Report's code, which stays out of the launch. A large case shows progress until it is drawn. */
export function ReportRoute({navigation, route}) {
  const {caseId} = route.params;
  const [{ReportScreen, failed}, setLoaded] = useState({});
  useEffect(() => {
    const large = isLarge(useRecords.getState().records[caseId].entries);
    withProgress(words.report.preparing, large, () => loadScreen().then(setLoaded));
  }, [caseId]);
  const back = useBackAction(() => leave(navigation));
  return ReportScreen ? (
    <ReportScreen caseId={caseId} back={back} />
  ) : (
    <Screen lastActions={[back]}>{failed && <Message body={words.report.unloadable} />}</Screen>
  );
}
