// For the docs and their test only. The app does not import this file.
import {toJsonSchema} from '@valibot/to-json-schema';
import {caseSchema, entrySchema, fileSchema} from '../Schema';

/** Returns the JSON Schema of a file as the app writes it. The reader also accepts looser spellings. */
export const recordJsonSchema = () =>
  toJsonSchema(fileSchema, {
    typeMode: 'output',
    definitions: {Case: caseSchema, Entry: entrySchema, Instant: entrySchema.entries.at},
    // JSON Schema counts a string's length in code points, as the limits do.
    overrideAction: ({valibotAction, jsonSchema}) =>
      valibotAction.type === 'max_code_points' ? {...jsonSchema, maxLength: valibotAction.requirement} : undefined,
  });
