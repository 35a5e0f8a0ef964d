import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {Label} from './Label';

export const Heading = (props) => (
  <Label strong role="heading" aria-level={2} size={18} colour={colours.teal} {...props} />
);

export function OutlinedSection({title, style, children, ...props}) {
  return (
    <Box {...props} style={[styles.section, style]}>
      {title && (
        <Heading centred dense style={styles.title}>
          {title}
        </Heading>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: {borderWidth: 1, borderColor: colours.outline, borderRadius: 22, paddingHorizontal: 12},
  title: {paddingVertical: 8},
});
