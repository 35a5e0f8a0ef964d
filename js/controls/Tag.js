import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {words} from '../wording';
import {Label} from './Label';

const tones = StyleSheet.create({
  plain: {backgroundColor: colours.section},
  caution: {backgroundColor: colours.sand},
  alarm: {backgroundColor: colours.red},
  active: {backgroundColor: colours.green},
  training: {backgroundColor: colours.purple},
  done: {backgroundColor: colours.teal},
});

/** A short mark. `tone` is one of `tones`. */
export function Tag({text, tone = 'plain', style, testID}) {
  const dark = tone !== 'plain' && tone !== 'caution';
  return (
    <Box testID={testID} style={[styles.tag, tones[tone], style]}>
      <Label dense size={14} lines={1} strong={dark} colour={dark ? colours.page : colours.text}>
        {text}
      </Label>
    </Box>
  );
}

export const TrainingTag = () => <Tag testID="training-tag" tone="training" text={words.common.training} />;

const styles = StyleSheet.create({
  tag: {borderRadius: 14, paddingHorizontal: 9, paddingVertical: 2},
});
