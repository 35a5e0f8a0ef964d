import {useNavigation} from '@react-navigation/native';
import {StatusCard} from '../../../controls/StatusCard';
import {Target} from '../../../controls/Target';
import {Box, StyleSheet} from '../../../device/plain';
import {useActive} from '../../../state/Records';
import {shapes} from '../../../theme/Shapes';
import {words} from '../../../wording';
import {useCautionedCaseId} from '../notices/CountCaution';

function Count({title, type, cautioned, size, phone}) {
  const count = useActive(({counts}) => counts.numbers[type] ?? 0);
  const calmCaption = phone ? undefined : '';
  return (
    <StatusCard
      {...{title, size}}
      value={count}
      caption={cautioned ? words.live.checkCount : calmCaption}
      inline={phone}
      tone={cautioned ? 'caution' : undefined}
      valueTestID={`count-${type}`}
      style={shapes.fill}
    />
  );
}

/** The doses and shocks. While a merge has left them in doubt they say so, and lead to the entries in question. */
export function CountCards({gap, ...look}) {
  const navigation = useNavigation();
  const caseId = useCautionedCaseId();
  const style = [styles.pair, {gap}];
  const cards = [
    <Count key="doses" title={words.live.adrenaline} type="adrenaline" cautioned={Boolean(caseId)} {...look} />,
    <Count key="shocks" title={words.live.shocks} type="shock" cautioned={Boolean(caseId)} {...look} />,
  ];
  return caseId ? (
    <Target testID="count-caution" onTap={() => navigation.navigate('CountCheck', {caseId})} style={style}>
      {cards}
    </Target>
  ) : (
    <Box style={style}>{cards}</Box>
  );
}

const styles = StyleSheet.create({
  pair: {flex: 120, minWidth: 152, flexDirection: 'row', borderRadius: 10},
});
