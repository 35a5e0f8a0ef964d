import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Message} from '../../controls/Message';
import {Pill} from '../../controls/Pill';
import {keepStore} from '../../device/store';
import {allCases, listCases} from '../../state/CaseActions';
import {useRecords} from '../../state/Records';
import {shapes} from '../../theme/Shapes';
import {words} from '../../wording';
import {offerNewCase} from '../common/EndCase';
import {importFile} from '../common/FileFlows';
import {Screen} from '../common/Screen';
import {Title} from '../common/Title';
import {AlertOffer} from './AlertOffer';
import {CaseList} from './CaseList';

/** Every case, or null until the list has been read. */
function useCases() {
  const data = useRecords(useShallow(({listing, records, activeId}) => ({listing, records, activeId})));
  const {listing, activeId} = data;
  useEffect(() => {
    if (!listing) {
      listCases();
    }
  }, [listing]);
  useEffect(() => {
    // A browser may answer this with a prompt, which must not come during a case.
    if (activeId === null) {
      keepStore();
    }
  }, [activeId]);
  return useMemo(() => data.listing && allCases(data), [data]);
}

export function CasesScreen({navigation}) {
  const cases = useCases();
  const unread = useRecords((data) => data.faults.cases);
  const [arrivedId, setArrivedId] = useState(null);
  const empty = cases?.length === 0;

  const newCase = (at) => offerNewCase(navigation, at);
  const start = {text: words.cases.newCase, icon: 'plus', testID: 'new-case', onTap: newCase};
  const actions = [
    ...(empty ? [] : [{...start, main: true, mainOnBar: true}]),
    {
      text: words.cases.importJson,
      short: words.cases.importShort,
      icon: 'import',
      testID: 'import-json',
      onTap: async () => setArrivedId(await importFile(navigation)),
    },
  ];
  const settings = {
    text: words.cases.settings,
    icon: 'cog-outline',
    testID: 'open-settings',
    onTap: () => navigation.navigate('Settings'),
  };

  return (
    <Screen actions={actions} lastActions={[settings]}>
      <Title text={words.cases.title} />
      <View style={shapes.fill}>
        {empty ? (
          <Message title={unread ? words.cases.noneRead : words.cases.empty} body={words.cases.emptyHint}>
            <Pill {...start} kind="filled" size={24} style={styles.large} />
          </Message>
        ) : (
          cases && <CaseList {...{cases, arrivedId, navigation}} />
        )}
      </View>
      <AlertOffer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  large: {minHeight: 80, minWidth: 260},
});
