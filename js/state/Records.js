import {create} from 'zustand';
import {present} from '../device/clock';
import {caseFields} from '../record/CaseFields';
import {toIso} from '../record/Instants';
import {editCase} from '../storage/Changes';
import {unsavedEntryIds} from '../storage/Differences';
import {createRepository} from '../storage/Repository';

const none = new Set();

/**
 * What the screens show of the stored data (see storage/Changes.js). It changes once a write has finished, or has
 * failed or stalled: then `troubled` is true and `unsavedIds` names the entries that storage lacks.
 */
export const useRecords = create(() => ({records: {}, activeId: null, troubled: false, unsavedIds: none}));

const {subscribe} = useRecords;

// zustand stops at a listener that throws, and the later ones, the screens included, would miss the change.
useRecords.subscribe = (listener) =>
  subscribe((...states) => {
    try {
      listener(...states);
    } catch (error) {
      console.error(error);
    }
  });

export const useSettings = (select) => useRecords((data) => select(data.settings));

export const useIsRecording = () => useRecords((data) => data.activeId !== null);

/** The Active case's record, if there is one. */
export const activeRecord = (data) => data.records[data.activeId];

/** Selects from the Active case's record. Only for components that are shown while there is one. */
export const useActive = (select) => useRecords((data) => select(activeRecord(data)));

let current = null;

/** The repository of this launch. */
export const repository = () => current;

let unsavedListener = null;

/**
 * Has `listener` called with `{saved, shown}` whenever the unsaved changes change, and with null once there are none.
 */
export function onUnsaved(listener) {
  unsavedListener = listener;
}

function onChange({saved, shown, troubled}) {
  if (troubled || useRecords.getState().troubled) {
    unsavedListener?.(troubled ? {saved, shown} : null);
  }
  useRecords.setState({...shown, troubled, unsavedIds: troubled ? unsavedEntryIds(saved, shown) : none});
}

export function connectRepository(options) {
  current = createRepository({...options, onChange});
  useRecords.setState({...current.latest(), troubled: false, unsavedIds: none});
}

const altersExport = (record, {details, added = [], entries = [], removed = []}) =>
  added.length + entries.length + removed.length > 0 ||
  Object.entries(details ?? {}).some(([field, value]) => field in caseFields && value !== record.details[field]);

/** As `editCase`, for what a user does to a case. If an export would show it, it also marks the case as changed. */
export function recordChange(caseId, edit) {
  const at = toIso(present());
  return editCase(caseId, (record) => {
    const edits = edit(record);
    const marks = edits && altersExport(record, edits) && {updatedAt: at, unexported: true};
    return edits && {...edits, at, details: {...edits.details, ...marks}};
  });
}

/**
 * Takes cases' details. Calls `visit` with each one's record, unsaved entries included, or null if it cannot be read.
 */
export const visitCases = (cases, visit) => repository().visitCases(cases, visit);
