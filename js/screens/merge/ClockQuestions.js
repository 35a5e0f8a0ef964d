import {Callout} from '../../controls/Callout';
import {Tile} from '../../controls/Tile';
import {Box, StyleSheet} from '../../device/plain';
import {groupBy} from '../../record/merge/Lists';
import {colours} from '../../theme/Colours';
import {words} from '../../wording';
import {clockName} from './RecorderNames';

// Recorders that are to move alike, as two names of one device are, share a question.
function Question({clocks, isOptional, onAnswer}) {
  const [{offer, answer = isOptional && 'keep', against}] = clocks;
  const choice = (testID, text, value) => (
    <Tile
      {...{testID, text}}
      selected={answer === value}
      textProps={{size: 17, colour: answer === value ? colours.teal : colours.text}}
      onTap={() => clocks.forEach(({id}) => onAnswer(id, value))}
      style={styles.answer}
    />
  );
  const title = words.clocks.headings[offer.reason]({names: clocks.map(clockName), moveMs: offer.moveMs});
  const body = offer.evidence
    ? words.clocks.evidence({...offer, against: clockName(against)})
    : words.clocks.reasons[offer.reason](offer.count);
  return (
    <Callout testID="clock-question" icon="clock-alert-outline" title={title} body={body}>
      <Box role="radiogroup" aria-label={title} style={styles.answers}>
        {choice('clock-move', words.clocks.move(offer.moveMs), 'move')}
        {choice('clock-keep', words.clocks.keep, 'keep')}
      </Box>
    </Callout>
  );
}

/** Takes a plan. Returns the clocks that are offered a move, in a list for each amount. */
export const clockQuestionsOf = ({clocks}) => [
  ...groupBy(
    clocks.filter(({offer}) => offer),
    ({offer}) => offer.moveMs,
  ).values(),
];

/** The moves that a plan offers. One that was turned down before stays on offer, and holds nothing up. */
export const ClockQuestions = ({plan, onAnswer}) =>
  clockQuestionsOf(plan).map((clocks) => (
    <Question key={clocks[0].offer.moveMs} clocks={clocks} isOptional={!plan.hasNews} onAnswer={onAnswer} />
  ));

const styles = StyleSheet.create({
  answers: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 10},
  answer: {flexGrow: 1, flexShrink: 1, minHeight: 58, paddingHorizontal: 12},
});
