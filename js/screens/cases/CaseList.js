import {useCallback, useEffect, useMemo, useRef} from 'react';
import {ask} from '../../controls/Questions';
import {RowList} from '../../controls/RowList';
import {tellUntilDismissed} from '../../controls/Toasts';
import {deleteCase, openCase} from '../../state/CaseActions';
import {useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {showLive} from '../common/Routes';
import {CaseRow} from './CaseRow';

async function confirmDelete(details, name) {
  const body = words.cases.deleteBody(name, details.unexported !== false);
  if (await ask({title: words.cases.deleteTitle, body, confirm: words.common.delete, danger: true})) {
    await deleteCase(details.id).catch(() => tellUntilDismissed(words.cases.deleteFailed));
  }
}

/** The cases' rows. The one named by `arrivedId` is scrolled into view. */
export function CaseList({cases, arrivedId, navigation}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const narrow = useLayout().width < 640;
  const rows = useMemo(() => cases.map((details) => ({key: details.id, details})), [cases]);
  const heightOf = useCallback(({details}) => (narrow && details.label ? 92 : 72), [narrow]);

  const list = useRef(null);
  const arrivedIndex = rows.findIndex(({key}) => key === arrivedId);
  useEffect(() => {
    if (arrivedIndex > 0) {
      list.current.showRow(arrivedIndex);
    }
  }, [arrivedIndex]);

  const open = useCallback(
    async ({id, status}) => {
      if (status === 'active') {
        showLive(navigation);
      } else if (await openCase(id)) {
        navigation.navigate('Timeline', {caseId: id});
      } else {
        tellUntilDismissed(words.cases.cannotOpen);
      }
    },
    [navigation],
  );

  const renderRow = ({details}) => <CaseRow {...{details, clock24h, narrow}} onOpen={open} onDelete={confirmDelete} />;
  return <RowList ref={list} rows={rows} heightOf={heightOf} renderRow={renderRow} />;
}
