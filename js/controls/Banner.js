import {Icon} from '../device/icons';
import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {shapes} from '../theme/Shapes';
import {words} from '../wording';
import {Label} from './Label';
import {TrainingTag} from './Tag';

export const BANNER_HEIGHT = 30;

/**
 * Says that the app is only an aid. Where no rail has room for the Training tag, it stands here. One that is `behind`
 * another screen or a sheet only keeps its place.
 */
export function Banner({training, behind}) {
  return (
    <Box style={[styles.banner, behind && styles.behind]}>
      {training ? <TrainingTag /> : <Icon name="information-outline" size={18} color={colours.text} />}
      <Label dense size={14} style={shapes.shrink} testID={behind ? undefined : 'aid-banner'}>
        {words.common.banner}
      </Label>
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BANNER_HEIGHT,
    paddingHorizontal: 8,
    paddingVertical: 3,
    backgroundColor: colours.section,
  },
  behind: {opacity: 0},
});
