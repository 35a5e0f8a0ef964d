import {Box, StyleSheet} from '../device/plain';
import {colours} from '../theme/Colours';
import {Label} from './Label';

/** Fills a screen or a list that has nothing else to show. The children are what to do next. */
export function Message({title, body, testID, style, children}) {
  return (
    <Box style={[styles.message, style]} testID={testID}>
      {title && (
        <Label strong centred role="heading" aria-level={2} size={26}>
          {title}
        </Label>
      )}
      {body && (
        <Label centred size={17} colour={colours.muted} style={styles.body}>
          {body}
        </Label>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 16},
  body: {maxWidth: 440},
});
