import {deliverFiles} from '../device/files';
import {closingAtLastEntry} from '../record/Cases';
import {readRecordFile, sizeProblem} from '../record/file/ReadRecordFile';
import {writeRecordFiles} from '../record/file/WriteRecordFiles';
import {addCase, editCase} from '../storage/Changes';
import {repository} from './Records';

/** Reads a file from `pickFile`, unless it is too large. Resolves with `{record, name}` or `{problem}`. */
export async function readPickedFile(file) {
  try {
    const problem = sizeProblem(file.size);
    return problem ? {problem} : {...readRecordFile(await file.read()), name: file.name};
  } finally {
    file.release();
  }
}

/** Whether this device holds a case, readable or not. */
export const holdsCase = async (caseId) => Boolean(repository().latest().records[caseId]) || repository().holds(caseId);

/** Stores a file's case as a new one, all or nothing. Resolves with whether it had to be closed to come in. */
export const importCase = (record) =>
  repository().attempt((data) => {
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

/** Hands a case to the share sheet or the browser, unsaved entries too. Resolves with the number of files. */
export async function exportCase(caseId) {
  const {details, entries, faults} = repository().latest().records[caseId];
  const files = writeRecordFiles({case: details, entries}, Date.now());
  const marksExport = details.unexported && faults.entries === 0;
  const mark = (unexported) => {
    const ifUnchanged = (record) => (record.details.updatedAt === details.updatedAt ? {details: {unexported}} : null);
    return marksExport && repository().keep(editCase(caseId, ifUnchanged));
  };
  if (!(await deliverFiles(files, () => mark(true)))) {
    return 0;
  }
  mark(false);
  return files.length;
}
