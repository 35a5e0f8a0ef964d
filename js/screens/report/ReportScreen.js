import {useCallback, useMemo} from 'react';
import {RowList} from '../../controls/RowList';
import {copyText} from '../../device/clipboard';
import {present} from '../../device/clock';
import {printDocument} from '../../device/print';
import {withProgress} from '../../prompts/Progress';
import {tell, tellUntilDismissed} from '../../prompts/Toasts';
import {useRecords, useSettings} from '../../state/Records';
import {useLayout} from '../../theme/Layout';
import {words} from '../../wording';
import {describeCase} from '../common/document/Content';
import {paperOf, textOf} from '../common/document/Current';
import {useBrowserPrint} from '../common/flows/BrowserPrint';
import {isLarge} from '../common/flows/FileFlows';
import {useOneAtATime} from '../common/flows/OneAtATime';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {Overview} from './Overview';
import {ReportRow} from './ReportRow';

const text = words.report;

async function print({details, entries}) {
  try {
    await withProgress(text.preparing, isLarge(entries), () => printDocument(() => paperOf(details.id)));
  } catch {
    tellUntilDismissed(text.printFailed);
  }
}

const copy = (caseId) =>
  copyText(textOf(caseId)).then(
    () => tell(text.copied),
    () => tellUntilDismissed(text.copyFailed),
  );

export function ReportScreen({caseId, back}) {
  const record = useRecords((data) => data.records[caseId]);
  const clock24h = useSettings((settings) => settings.clock24h);
  const {width} = useLayout();
  const content = useMemo(() => describeCase(record, present(), clock24h), [record, clock24h]);
  const renderRow = useCallback(
    (row) => <ReportRow row={content.describeRow(row)} clock24h={clock24h} />,
    [content, clock24h],
  );
  useBrowserPrint(caseId);

  const printOnce = useOneAtATime(() => print(record));
  const actions = [
    {text: text.print, icon: 'printer-outline', testID: 'report-print', single: true, onTap: printOnce},
    {text: text.copy, short: text.copyShort, icon: 'content-copy', testID: 'report-copy', onTap: () => copy(caseId)},
  ];
  return (
    <Screen details={record.details} actions={actions} lastActions={[back]}>
      <Title text={text.title} />
      <RowList
        focusable
        testID="report"
        rows={content.rows}
        renderRow={renderRow}
        header={<Overview record={record} content={content} width={width} />}
      />
    </Screen>
  );
}
