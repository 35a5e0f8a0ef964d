export const SCHEMA_VERSION = 1;

/** A case's fields, in the order of a file. EntryFields.js says what `kind` and `isOptional` mean. */
export const caseFields = {
  id: {kind: 'id'},
  label: {kind: 'label', isOptional: true},
  training: {kind: 'flag'},
  startedAt: {kind: 'instant'},
  endedAt: {kind: 'instant', isOptional: true},
  status: {kind: 'caseStatus'},
  createdOn: {kind: 'deviceName'},
  updatedAt: {kind: 'instant'},
  schemaVersion: {kind: 'version'},
};

export const caseStatuses = ['active', 'closed'];
