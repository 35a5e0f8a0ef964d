import {useEffect, useMemo, useRef} from 'react';
import {RowList} from '../../controls/RowList';
import {useSteady} from '../../controls/Steady';
import {tellUntilDismissed} from '../../prompts/Toasts';
import {openCase} from '../../state/CaseActions';
import {useSettings} from '../../state/Records';
import {widths} from '../../theme/Breakpoints';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {showLive} from '../common/frame/Routes';
import {CaseRow} from './CaseRow';
import {deleteAfterAsking} from './Deletion';

const footerRow = {key: 'footer'};

/** The cases' rows, between a `header` and a `footer` that scroll with them. `arrivedId` is scrolled into view. */
export function CaseList({cases, arrivedId, navigation, header, footer}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const narrow = useLayout().width < widths.rowOnOneLine;
  const rows = useMemo(() => [...cases.map((details) => ({key: details.id, details})), footerRow], [cases]);

  const list = useRef(null);
  const arrivedIndex = rows.findIndex(({key}) => key === arrivedId);
  const listedArrival = arrivedIndex >= 0 && arrivedId;
  const showArrival = useSteady(() => list.current.showRow(arrivedIndex));
  useEffect(() => {
    if (listedArrival) {
      showArrival();
    }
  }, [listedArrival, showArrival]);

  const open = useSteady(async ({id, status}) => {
    if (status === 'active') {
      showLive(navigation);
    } else if (await openCase(id)) {
      navigation.navigate('Timeline', {caseId: id});
    } else {
      tellUntilDismissed(words.cases.cannotOpen);
    }
  });

  const renderRow = ({details}) =>
    details ? <CaseRow {...{details, clock24h, narrow}} onOpen={open} onDelete={deleteAfterAsking} /> : footer;
  return <RowList ref={list} {...{rows, renderRow, header}} />;
}
