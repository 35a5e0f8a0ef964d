import {StyleSheet} from 'react-native';
import {Box} from '../device/plain';
import {colours} from '../theme/Colours';
import {words} from '../wording';
import {Label} from './Label';

const tones = {
  plain: [colours.section, colours.text],
  caution: [colours.sand, colours.text],
  alarm: [colours.red, colours.page],
  active: [colours.green, colours.page],
  training: [colours.purple, colours.page],
};

/** A short mark. `tone` is one of `tones`. */
export function Tag({text, tone = 'plain', style, testID}) {
  const [backgroundColor, ink] = tones[tone];
  return (
    <Box testID={testID} style={[styles.tag, {backgroundColor}, style]}>
      <Label dense size={14} lines={1} strong={ink === colours.page} colour={ink}>
        {text}
      </Label>
    </Box>
  );
}

export const TrainingTag = () => <Tag testID="training-tag" tone="training" text={words.common.training} />;

const styles = StyleSheet.create({
  tag: {borderRadius: 14, paddingHorizontal: 9, paddingVertical: 2},
});
