import {limits} from '../../catalog/Limits';
import {caseFields, SCHEMA_VERSION} from '../CaseFields';
import {compareEntries} from '../Entries';
import {entryFields} from '../EntryFields';
import {toIso} from '../Instants';
import {APP_ID} from '../Schema';

const caseKeys = Object.keys(caseFields);
const entryKeys = Object.keys(entryFields);
const separator = ',\n';
const closing = '\n  ]\n}\n';

// JSON.stringify with a list of keys writes those alone, which leaves out whatever is local to this device.
const openingOf = (theCase, now) => `{
  "schemaVersion": ${SCHEMA_VERSION},
  "exportedAt": "${toIso(now)}",
  "app": "${APP_ID}",
  "case": ${JSON.stringify(theCase, caseKeys)},
  "entries": [
`;

function splitToFit(lines, frame) {
  const encoder = new TextEncoder();
  const room = limits.fileBytes - encoder.encode(frame).length;
  const parts = [[]];
  let used = 0;
  for (const line of lines) {
    const bytes = encoder.encode(line).length + separator.length;
    if (used + bytes > room || parts[parts.length - 1].length === limits.fileEntries) {
      parts.push([]);
      used = 0;
    }
    parts[parts.length - 1].push(line);
    used += bytes;
  }
  return parts;
}

/** An instant (ISO) in UTC with some digits of its time of day, as `2026-05-04-1015Z`. */
const stampOf = (iso, digits) => `${iso.slice(0, 10)}-${iso.slice(11).replace(/:/g, '').slice(0, digits)}Z`;

function nameOf({id, startedAt, training}, now, index, count) {
  const words = [
    APP_ID,
    training && 'training',
    stampOf(startedAt, 4),
    id.slice(0, 8),
    `exported-${stampOf(toIso(now), 6)}`,
    count > 1 && `part-${index + 1}-of-${count}`,
  ];
  return `${words.filter(Boolean).join('-')}.json`;
}

/**
 * Takes `{case, entries}` and the present in ms. Returns `[{name, text}]`: one file, or numbered parts that are
 * each a whole file within the import limits. Entries are in timeline order, one a line.
 */
export function writeRecordFiles(record, now) {
  const opening = openingOf(record.case, now);
  const lines = [...record.entries].sort(compareEntries).map((entry) => `    ${JSON.stringify(entry, entryKeys)}`);
  return splitToFit(lines, opening + closing).map((part, index, parts) => ({
    name: nameOf(record.case, now, index, parts.length),
    text: opening + part.join(separator) + closing,
  }));
}
