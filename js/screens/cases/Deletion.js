import {ask} from '../../prompts/Questions';
import {tellUntilDismissed} from '../../prompts/Toasts';
import {deleteCase} from '../../state/CaseActions';
import {useRecords} from '../../state/Records';
import {showDateAndTime} from '../../time/Dates';
import {words} from '../../wording';

function describeExports({unreadable, unexported, handedOverAt}) {
  const text = words.deleteCase;
  if (handedOverAt) {
    const when = showDateAndTime(handedOverAt, useRecords.getState().settings.clock24h);
    return unexported ? text.changedSince(when) : text.unchangedSince(when);
  }
  return !unreadable && (unexported ? text.neverExported : text.unchanged);
}

/** Deletes a case, after a question that says what would be lost. */
export async function deleteAfterAsking(details, name) {
  const {title, active, onlyCopy, failed} = words.deleteCase;
  const facts = [details.status === 'active' && active, describeExports(details)].filter(Boolean).join(' ');
  const body = [name, facts, onlyCopy].filter(Boolean).join('\n\n');
  if (await ask({title, body, confirm: words.common.delete, danger: true})) {
    await deleteCase(details.id).catch(() => tellUntilDismissed(failed));
  }
}
