import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {filterCases, monthsOf} from '../../record/CaseFilter';
import {allCases, listCases} from '../../state/CaseActions';
import {useRecords} from '../../state/Records';
import {heights} from '../../theme/Breakpoints';
import {useLayout} from '../../theme/Layout';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {offerNewCase} from '../common/flows/EndCase';
import {importFile} from '../common/flows/FileFlows';
import {nextDrillAction} from '../common/flows/NextDrill';
import {useOneAtATime} from '../common/flows/OneAtATime';
import {exportTable} from '../common/flows/Reporting';
import {Screen} from '../common/frame/Screen';
import {Title} from '../common/frame/Title';
import {EvictionNotice} from '../common/notices/EvictionNotice';
import {AlertOffer} from './AlertOffer';
import {CaseList} from './CaseList';
import {FilterBar} from './FilterBar';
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
  const chooseMonth = () =>
    navigation.navigate('CaseMonths', {months: monthsOf(filterCases(cases, {kind, month: null})), chosen: month});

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

  // In a short window the filter and the notices scroll with the cases, which would else have no room.
  const filterBar = cases?.length > 0 && (
    <FilterBar
      filter={{kind, month}}
      count={listed.length}
      onKind={(chosen) => navigation.setParams({kind: chosen})}
      onMonths={chooseMonth}
    />
  );
  const notices = (
    <>
      <EvictionNotice />
      <AlertOffer />
    </>
  );
  const footer = (
    <>
      {listed.length === 0 && (
        <Message body={words.caseFilter.none}>
          <Pill testID="show-all" text={words.caseFilter.showAll} onTap={showAll} />
        </Message>
      )}
      {short && notices}
    </>
  );
  return (
    <Screen actions={actions.filter(Boolean)} lastActions={[settings]}>
      <Title text={words.cases.title} />
      {!short && filterBar}
      <View style={shapes.fill}>
        {empty ? (
          <NoCases {...{start, short}}>{short && notices}</NoCases>
        ) : (
          cases && <CaseList cases={listed} header={short && filterBar} {...{arrivedId, navigation, footer}} />
        )}
      </View>
      {!short && notices}
    </Screen>
  );
}
