import {present} from '../device/clock';
import {deliverFiles} from '../device/files';
import {closingAtLastEntry} from '../record/Cases';
import {toIso} from '../record/Instants';
import {addCase, editCase} from '../storage/Changes';
import {repository} from './Records';

// The file schema's modules load when a file is first read or written, which keeps them out of the launch.

/** Reads a file from `pickFile`, unless it is too large. Resolves with `{record, part}` or `{problem}`. */
export async function readPickedFile(file) {
  try {
    const {partNamed, readRecordFile, sizeProblem} = await import('../record/file/ReadRecordFile');
    const problem = sizeProblem(file.size);
    return problem ? {problem} : {...readRecordFile(await file.read()), part: partNamed(file.name)};
  } finally {
    file.release();
  }
}

/** Whether this device holds a case, readable or not. */
export const holdsCase = async (caseId) => Boolean(repository().latest().records[caseId]) || repository().holds(caseId);

/** Stores a file's case as a new one, all or nothing. Resolves with whether it had to be closed to come in. */
export const importCase = (record) =>
  repository().saveOnce((data) => {
    const {entries} = record;
    const mustClose = record.case.status === 'active' && data.activeId !== null;
    const needsEnd = mustClose || (record.case.status === 'closed' && record.case.endedAt === null);
    const details = {
      ...record.case,
      ...(needsEnd && closingAtLastEntry(record.case, entries)),
      unexported: false,
      detailsAsOf: record.case.updatedAt,
    };
    return addCase(details, entries, mustClose)(data);
  });

/** Notes that a file of `exported`, a record, was handed over. Whether anyone kept that file cannot be known. */
function noteHandOver(exported) {
  const handedOverAt = toIso(present());
  const holdsAll = (record) =>
    record.faults.entries === 0 &&
    record.entries === exported.entries &&
    record.details.updatedAt === exported.details.updatedAt;
  const note = (record) => ({details: {handedOverAt, unexported: !holdsAll(record)}});
  repository().saveWithRetry(editCase(exported.details.id, note));
}

/**
 * Gives a case, unsaved entries too, to the share sheet or the browser. `onHandedOver(fileCount)` is called when the
 * files have been taken, which may be long after this resolves, or never.
 */
export async function exportCase(caseId, onHandedOver) {
  const {writeRecordFiles} = await import('../record/file/WriteRecordFiles');
  const record = repository().latest().records[caseId];
  const files = writeRecordFiles({case: record.details, entries: record.entries}, present());
  const delivery = await deliverFiles(files);
  delivery.handedOver.then((wasTaken) => {
    if (wasTaken) {
      noteHandOver(record);
      onHandedOver?.(files.length);
    }
  });
  return files.length;
}
