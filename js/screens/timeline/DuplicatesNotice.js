import {Callout} from '../../controls/Callout';
import {Pill} from '../../controls/Pill';
import {ask} from '../../controls/Questions';
import {deleteCaseCopies} from '../../state/MergeActions';
import {words} from '../../wording';

export function DuplicatesNotice({caseId, duplicates: {count, copies}}) {
  async function deleteCopies() {
    const title = words.timeline.deleteCopiesTitle(copies.length);
    if (await ask({title, body: words.timeline.deleteCopiesBody, confirm: words.timeline.deleteCopies, danger: true})) {
      deleteCaseCopies(caseId);
    }
  }
  const body = copies.length < count ? words.timeline.disagreeing : words.timeline.stillCounted;
  return (
    count > 0 && (
      <Callout testID="duplicates" icon="content-duplicate" title={words.timeline.duplicates(count)} body={body}>
        {copies.length > 0 && <Pill testID="delete-copies" text={words.timeline.deleteCopies} onTap={deleteCopies} />}
      </Callout>
    )
  );
}
