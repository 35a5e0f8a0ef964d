import {Hint} from '../../controls/Label';
import {Pill} from '../../controls/Pill';
import {Box, StyleSheet} from '../../device/plain';
import {withProgress} from '../../prompts/Progress';
import {ask} from '../../prompts/Questions';
import {tell} from '../../prompts/Toasts';
import {assessRecord, surplusOf} from '../../record/merge/Caution';
import {countsOf} from '../../record/merge/Counts';
import {overlaid} from '../../record/merge/Lists';
import {undoableMerge, undoMerge} from '../../record/merge/UndoMerge';
import {deleteCopies, undoLatestMerge} from '../../state/MergeActions';
import {useSettings} from '../../state/Records';
import {shapes} from '../../theme/Shapes';
import {showDateAndTime} from '../../time/Dates';
import {words} from '../../wording';
import {isLarge, refuse} from '../common/flows/FileFlows';
import {CountCaution} from '../common/notices/CountCaution';

/** Asks, then does `work`, which resolves with what to tell the user. */
async function afterAsking(question, record, work) {
  if (await ask({...question, danger: true})) {
    await withProgress(words.files.saving, isLarge(record.entries), work).then(tell, () =>
      refuse(words.files.notStored),
    );
  }
}

function DeleteCopies({record}) {
  const count = surplusOf(assessRecord(record).pairs.filter(({doubt}) => !doubt));
  const onTap = () =>
    afterAsking(words.pairs.deleteQuestion(count), record, async () => words.merge.changed(await deleteCopies(record)));
  return count > 0 && <Pill testID="delete-copies" text={words.pairs.deleteCopies} onTap={onTap} />;
}

/** What merging has left to say about a stored record: the caution on its counts, and the way to undo the merge. */
export function MergeNotices({record}) {
  const clock24h = useSettings((settings) => settings.clock24h);
  const merge = undoableMerge(record);
  const {caution, pairs} = assessRecord(record);
  const copies = <DeleteCopies record={record} />;
  function undo() {
    const {entries, removed} = undoMerge(record, {});
    const question = words.merge.undoQuestion(countsOf(overlaid(record.entries, entries), new Set(removed)));
    return afterAsking(question, record, () => undoLatestMerge(record.details.id).then(words.merge.undone));
  }
  const offersCopies = !caution && pairs.some(({doubt}) => !doubt);
  return (
    <>
      <CountCaution record={record}>{copies}</CountCaution>
      {(merge || offersCopies) && (
        <Box style={styles.line}>
          <Hint style={shapes.shrink}>{merge && words.merge.mergedAt(showDateAndTime(merge.at, clock24h))}</Hint>
          {offersCopies && copies}
          {merge && <Pill testID="undo-merge" icon="undo" text={words.merge.undo} onTap={undo} />}
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {...shapes.wrap, justifyContent: 'flex-end', marginHorizontal: 12, marginBottom: 10},
});
