import {useEffect, useState} from 'react';
import {Message} from '../../controls/Message';
import {Progress} from '../../controls/Progress';
import {words} from '../../wording';
import {useBackAction} from '../common/BackAction';
import {leave} from '../common/InFront';
import {Screen} from '../common/Screen';

/** Loads the Report's code, which stays out of the launch, and shows progress until the Report is drawn. */
export function ReportRoute({navigation, route}) {
  const [{ReportScreen, failed}, setLoaded] = useState({});
  useEffect(() => {
    import(/* webpackChunkName: "report" */ './ReportScreen').then(setLoaded, () => setLoaded({failed: true}));
  }, []);
  const back = useBackAction(() => leave(navigation));
  return ReportScreen ? (
    <ReportScreen caseId={route.params.caseId} back={back} />
  ) : (
    <Screen lastActions={[back]}>
      {failed ? <Message body={words.report.unloadable} /> : <Progress text={words.report.preparing} />}
    </Screen>
  );
}
