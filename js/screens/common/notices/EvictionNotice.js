import {useEffect, useState} from 'react';
import {Label} from '../../../controls/Label';
import {Box, StyleSheet} from '../../../device/plain';
import {requestPersistence} from '../../../device/store';
import {useIsRecording} from '../../../state/Records';
import {colours} from '../../../theme/Colours';
import {words} from '../../../wording';

/** Asks the browser to keep the records, and says so for as long as it has not agreed. */
export function EvictionNotice() {
  const betweenCases = !useIsRecording();
  const [isKept, setKept] = useState(true);
  useEffect(() => {
    // A prompt can stay unanswered, and must not come during a case.
    requestPersistence({mayPrompt: false}).then(async (kept) => {
      setKept(kept);
      if (!kept && betweenCases) {
        setKept(await requestPersistence({mayPrompt: true}));
      }
    });
  }, [betweenCases]);
  return (
    !isKept && (
      <Box testID="eviction-notice" style={styles.notice}>
        <Label dense centred size={14}>
          {words.storage.mayEvict}
        </Label>
      </Box>
    )
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 14, paddingVertical: 6, backgroundColor: colours.cream},
});
