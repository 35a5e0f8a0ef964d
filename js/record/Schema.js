// The one definition of a record. Each field first evens out spellings that mean the same, then states its rule.
// A rule's message is the key of its sentence in js/wording/FileProblems.js.
import * as v from 'valibot';
import {eventTypes} from '../catalog/EventTypes';
import {limits} from '../catalog/Limits';
import {canonicalTime, readIsoTime} from './file/IsoTimes';

export const SCHEMA_VERSION = 1;
export const APP_ID = 'resus-log';

/** Takes a text and returns its length as the limits count it: in code points, not UTF-16 units. */
export const characterCount = (text) => Array.from(text).length;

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

// The format sets no limit on a device name; this one only keeps a stray value from filling the screen.
const deviceName = textUpTo(limits.noteLength);

/** An Entry. Parsing drops unknown keys and gives canonical times, lower-case ids and null for absent optionals. */
export const entrySchema = v.object(
  {
    id: uuid,
    caseId: uuid,
    at: instant,
    type: oneOf(Object.keys(eventTypes)),
    energyJ: optional(energy),
    text: optional(textUpTo(limits.noteLength)),
    source: deviceName,
    createdAt: instant,
    editedAt: optional(instant),
    deleted: flag,
  },
  'notObject',
);

/** A Case, parsed as an Entry is. */
export const caseSchema = v.object(
  {
    id: uuid,
    label: optional(textUpTo(limits.labelLength)),
    training: flag,
    startedAt: instant,
    endedAt: optional(instant),
    status: oneOf(['active', 'closed']),
    createdOn: deviceName,
    updatedAt: instant,
    schemaVersion: version,
  },
  'notObject',
);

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
