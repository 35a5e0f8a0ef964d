import {Icon} from '../device/icons';
import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {shapes} from '../theme/Shapes';
import {words} from '../wording';
import {Label} from './Label';
import {Pill} from './Pill';
import {TrainingTag} from './Tag';
import {Target} from './Target';

// An action is `{text, short?, icon, onTap, testID, whileHeld?, main?, mainOnBar?, disabled?, single?}`.
// `short` is its text in less room. A `main` one stands out on a rail, and a `mainOnBar` one on a phone's bar.

export const BAR_HEIGHT = 56;

function StackedAction({action: {text, short = text, icon, main, onTap, whileHeld, testID, disabled, single}, style}) {
  const ink = main ? colours.teal : colours.page;
  return (
    <Target
      {...{onTap, whileHeld, testID, disabled, single}}
      name={text}
      style={[styles.stacked, main && styles.stackedMain, style]}
      pressedStyle={main ? undefined : styles.stackedPressed}
    >
      <Icon name={icon} size={24} color={ink} />
      <Label dense centred size={14} lines={1} colour={ink}>
        {short}
      </Label>
    </Target>
  );
}

function RailAction({action, narrow}) {
  const {main, text, icon, onTap, whileHeld, testID, disabled, single} = action;
  return narrow ? (
    <StackedAction action={action} style={styles.narrowAction} />
  ) : (
    <Pill
      {...{text, icon, onTap, whileHeld, testID, disabled, single}}
      size={15}
      kind={main ? 'filledOnRail' : 'onRail'}
      style={styles.pill}
    />
  );
}

/** A tablet's menu: the case's label, `actions`, the children, and `lastActions` at the foot. */
export function Rail({layout, details, actions, lastActions, children}) {
  const {menu, railWidth, insets} = layout;
  const caption = details ? details.label : words.shell.name;
  const show = (action) => <RailAction key={action.text} action={action} narrow={menu === 'narrowRail'} />;
  const frame = {
    width: railWidth + insets.right,
    paddingTop: insets.top + 8,
    paddingRight: insets.right + 8,
    paddingBottom: insets.bottom + 12,
  };
  return (
    <Box role="navigation" aria-label={words.common.menu} style={[styles.rail, frame]}>
      <Box style={styles.caption}>
        {caption && (
          <Label
            strong
            dense
            centred
            lines={6}
            size={menu === 'rail' ? 16 : 14}
            colour={colours.page}
            style={styles.label}
          >
            {caption}
          </Label>
        )}
        {details?.training && <TrainingTag />}
      </Box>
      {actions.map(show)}
      <Box style={styles.middle}>{children}</Box>
      {lastActions.map(show)}
    </Box>
  );
}

/** A phone's menu. */
export function Bar({layout: {insets}, actions}) {
  const frame = {paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <Box role="navigation" aria-label={words.common.menu} style={[styles.bar, frame]}>
      {actions.map((action) => (
        <StackedAction key={action.text} action={{...action, main: action.mainOnBar}} style={shapes.fill} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  rail: {backgroundColor: colours.teal, paddingLeft: 8, gap: 10},
  caption: {minHeight: 84, marginHorizontal: -6, alignItems: 'center', justifyContent: 'center', gap: 5},
  label: {maxWidth: '100%'},
  middle: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  pill: {minHeight: 52, paddingHorizontal: 6},
  narrowAction: {minHeight: 68, borderRadius: 16, borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.75)'},
  bar: {flexDirection: 'row', backgroundColor: colours.teal},
  stacked: {minHeight: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2},
  stackedMain: {backgroundColor: colours.page},
  stackedPressed: {backgroundColor: colours.deepTeal},
});
