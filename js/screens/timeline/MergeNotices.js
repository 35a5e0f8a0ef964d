import {Pill} from '../../controls/Pill';
import {ask} from '../../controls/Questions';
import {duplicatesOf} from '../../record/merge/Caution';
import {deleteCaseCopies} from '../../state/MergeActions';
import {words} from '../../wording';
import {CountCaution} from '../common/CountCaution';

/** What merging has left to say about a stored record: the caution on its counts, and the ways to resolve it. */
export function MergeNotices({record}) {
  const {copies} = duplicatesOf(record);
  async function deleteCopies() {
    const title = words.pairs.deleteCopiesTitle(copies.length);
    if (await ask({title, body: words.pairs.deleteCopiesBody, confirm: words.pairs.deleteCopies, danger: true})) {
      deleteCaseCopies(record.details.id);
    }
  }
  return (
    <CountCaution record={record}>
      {copies.length > 0 && <Pill testID="delete-copies" text={words.pairs.deleteCopies} onTap={deleteCopies} />}
    </CountCaution>
  );
}
