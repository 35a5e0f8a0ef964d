/**
 * An entry's fields, in the order of a file. `kind` picks the rule that a file or a stored row holds the value to.
 * A field with `show` is content: two versions that agree on all of those say the same. `show(value, say)` gives the
 * value's text, where `say` is `{words, showTime}`. A field that `isOptional` may be null.
 */
export const entryFields = {
  id: {kind: 'id'},
  caseId: {kind: 'id'},
  at: {kind: 'instant', show: (at, {showTime}) => showTime(at)},
  type: {kind: 'eventType', show: (type, {words}) => words.events[type]},
  energyJ: {
    kind: 'energy',
    isOptional: true,
    show: (energyJ, {words}) => (energyJ === null ? words.fields.noEnergy : words.common.joules(energyJ)),
  },
  text: {kind: 'note', isOptional: true, show: (text, {words}) => text?.replace(/\s+/g, ' ') ?? words.fields.noNote},
  source: {kind: 'deviceName', show: (source) => source},
  createdAt: {kind: 'instant'},
  editedAt: {kind: 'instant', isOptional: true},
  deleted: {kind: 'flag', show: (deleted, {words}) => (deleted ? words.marks.deleted : words.fields.kept)},
};

export const contentFields = Object.keys(entryFields).filter((field) => entryFields[field].show);

/** Takes two versions of an entry. Returns the names of the content fields in which they differ. */
export const differencesBetween = (a, b) => contentFields.filter((field) => a[field] !== b[field]);

/** The text of one content field of an entry. `say` is `{words, showTime}`. */
export const showField = (entry, field, say) => entryFields[field].show(entry[field], say);
