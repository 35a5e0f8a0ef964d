// What a file must hold. Each field first evens out spellings that mean the same, then states its rule.
// A rule's message is the key of its sentence in js/wording/FileProblems.js.
import * as v from 'valibot';
import {eventTypes} from '../catalog/EventTypes';
import {limits} from '../catalog/Limits';
import {caseFields, caseStatuses, SCHEMA_VERSION} from './CaseFields';
import {entryFields} from './EntryFields';
import {canonicalTime, readIsoTime} from './file/IsoTimes';

export const APP_ID = 'resus-log';

const fromText = (read, ...rules) =>
  v.pipe(
    v.unknown(),
    v.transform((value) => (typeof value === 'string' ? read(value) : value)),
    ...rules,
  );

const folded = (text) => text.trim().toLowerCase();
const unquotedNumber = (text) => (/^\s*-?\d+(\.\d+)?\s*$/.test(text) ? Number(text) : text);
const unquotedFlag = (text) => (/^(true|false)$/.test(folded(text)) ? folded(text) === 'true' : text);

const uuid = fromText(folded, v.string('notId'), v.uuid('notId'));
const flag = fromText(unquotedFlag, v.boolean('notFlag'));
const oneOf = (options) => fromText(folded, v.picklist(options, 'notOption'));
const textUpTo = (length) => v.pipe(v.string('notText'), v.maxCodePoints(length, 'tooLong'));
const optional = (schema) =>
  v.optional(
    fromText((text) => text || null, v.nullable(schema)),
    null,
  );

const instant = v.pipe(
  v.string('notTime'),
  v.rawTransform(({dataset, addIssue}) => {
    const {iso, reason} = readIsoTime(dataset.value);
    return iso ?? addIssue({message: reason});
  }),
  v.string(),
  v.metadata({pattern: canonicalTime.source}),
);

const energy = fromText(
  unquotedNumber,
  v.number('notWhole'),
  v.integer('notWhole'),
  v.minValue(limits.energyJ.min, 'energyRange'),
  v.maxValue(limits.energyJ.max, 'energyRange'),
);

const version = fromText(unquotedNumber, v.literal(SCHEMA_VERSION, 'version'));

const rules = {
  id: uuid,
  instant,
  flag,
  energy,
  version,
  eventType: oneOf(Object.keys(eventTypes)),
  caseStatus: oneOf(caseStatuses),
  note: textUpTo(limits.noteLength),
  label: textUpTo(limits.labelLength),
  // The format sets no limit on a device name; this one only keeps a stray value from filling the screen.
  deviceName: textUpTo(limits.noteLength),
};

const ruleOf = ({kind, isOptional}) => (isOptional ? optional(rules[kind]) : rules[kind]);

const objectWith = (fields) =>
  v.object(Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, ruleOf(field)])), 'notObject');

/** An Entry. Parsing drops unknown keys and gives canonical times, lower-case ids and null for absent optionals. */
export const entrySchema = objectWith(entryFields);

/** A Case, parsed as an Entry is. */
export const caseSchema = objectWith(caseFields);

/** An export file. The keys are in the order in which a refusal is most telling. */
export const fileSchema = v.object(
  {
    app: oneOf([APP_ID]),
    schemaVersion: version,
    exportedAt: instant,
    case: caseSchema,
    entries: v.pipe(
      v.array(v.unknown(), 'notList'),
      v.maxLength(limits.fileEntries, 'tooManyEntries'),
      v.array(entrySchema),
      v.metadata({maxItems: limits.fileEntries}),
    ),
  },
  'notObject',
);
