import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {useLayout} from '../theme/Layout';
import {shapes} from '../theme/Shapes';
import {Banner} from './Banner';
import {Bar, Rail} from './Menu';

/**
 * A whole screen: its content, the banner and the menu (see Menu.js). `details` is the case that it shows. `notice`
 * stands in the rail, or above a phone's banner.
 */
export function Frame({details, actions = [], lastActions = [], notice, inert, children}) {
  const layout = useLayout();
  const {phone, insets} = layout;
  const clear = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: phone ? insets.right : 0,
    paddingBottom: phone ? 0 : insets.bottom,
  };
  return (
    <Box inert={inert} style={[styles.frame, !phone && styles.beside]}>
      <Box role="main" style={[shapes.fill, clear]}>
        <Box style={shapes.fill}>{children}</Box>
        {phone && <Box>{notice}</Box>}
        <Banner training={phone && details?.training} behind={inert} />
      </Box>
      {phone ? (
        <Bar layout={layout} actions={[...actions, ...lastActions]} />
      ) : (
        <Rail {...{layout, details, actions, lastActions}}>{notice}</Rail>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colours.page},
  beside: {flexDirection: 'row'},
});
