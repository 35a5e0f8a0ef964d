import {useEffect, useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {loadedLater} from '../../controls/LoadedLater';
import {Box} from '../../device/plain';
import {filterCases} from '../../record/CaseFilter';
import {allCases, listCases} from '../../state/CaseActions';
import {useIsRecording, useRecords} from '../../state/Records';
import {heights} from '../../theme/Breakpoints';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {offerNewCase} from '../common/flows/EndCase';
import {exportTable} from '../common/flows/ExportTable';
import {importFile} from '../common/flows/FileFlows';
import {nextDrillAction} from '../common/flows/NextDrill';
import {useOneAtATime} from '../common/flows/OneAtATime';
import {Arriving} from '../common/frame/Arriving';
import {showLive} from '../common/frame/Routes';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {EvictionNotice} from '../common/notices/EvictionNotice';
import {AlertOffer} from './AlertOffer';
import {NoCases} from './NoCases';

/** Every case, or null until the list has been read. */
function useCases() {
  const data = useRecords(useShallow(({listing, records, activeId}) => ({listing, records, activeId})));
  const {listing} = data;
  useEffect(() => {
    if (!listing) {
      listCases();
    }
  }, [listing]);
  return useMemo(() => data.listing && allCases(data), [data]);
}

const listCode = loadedLater(() => import('./FilteredCases'));

/** New case does not wait for the list's code. */
function LaterCases(props) {
  const FilteredCases = listCode.useLoaded()?.FilteredCases;
  const recording = useIsRecording();
  return FilteredCases ? (
    <FilteredCases {...props} />
  ) : (
    <Arriving onBack={recording && (() => showLive(props.navigation))} />
  );
}

const unfiltered = {kind: 'all', month: null};

/** The route's params are the list's filter, which so lasts until another case is recorded or imported. */
export function CasesScreen({navigation, route}) {
  const cases = useCases();
  const {kind, month} = {...unfiltered, ...route.params};
  const listed = useMemo(() => filterCases(cases ?? [], {kind, month}), [cases, kind, month]);
  const [arrivedId, setArrivedId] = useState(null);
  const short = useLayout().height < heights.notices;
  const empty = cases?.length === 0;

  const showAll = () => navigation.setParams(unfiltered);
  async function importCase() {
    const caseId = await importFile(navigation);
    if (caseId) {
      showAll();
      setArrivedId(caseId);
    }
  }
  const exportListed = useOneAtATime(() => exportTable(listed));

  const start = {
    text: words.cases.newCase,
    icon: 'plus',
    testID: 'new-case',
    onTap: (at) => offerNewCase(navigation, at),
  };
  const actions = [
    !empty && {...start, main: true, mainOnBar: true},
    nextDrillAction(navigation, cases?.[0]),
    {
      text: words.cases.importJson,
      short: words.cases.importShort,
      icon: 'import',
      testID: 'import-json',
      single: true,
      onTap: importCase,
    },
    !empty && {
      text: words.report.exportTable,
      short: words.report.exportTableShort,
      icon: 'table-arrow-right',
      testID: 'export-table',
      single: true,
      onTap: exportListed,
    },
  ];
  const settings = {
    text: words.cases.settings,
    icon: 'cog-outline',
    testID: 'open-settings',
    onTap: () => navigation.navigate('Settings'),
  };

  const notices = (
    <>
      <EvictionNotice />
      <AlertOffer />
    </>
  );
  return (
    <Screen actions={actions.filter(Boolean)} lastActions={[settings]}>
      <Title text={words.cases.title} />
      <Box style={shapes.fill}>
        {empty ? (
          <NoCases {...{start, short}}>{short && notices}</NoCases>
        ) : (
          cases && (
            <LaterCases {...{cases, listed, short, arrivedId, navigation}} filter={{kind, month}} onShowAll={showAll}>
              {short && notices}
            </LaterCases>
          )
        )}
      </Box>
      {!short && notices}
    </Screen>
  );
}
