import * as v from 'valibot';
import {limits} from '../../catalog/Limits';
import {differencesBetween} from '../EntryFields';
import {laterStamps} from '../merge/Versions';
import {fileSchema} from '../Schema';
import {problemFromIssue} from './SchemaProblems';

/** Takes a file's size in bytes. Returns the problem that forbids reading it, or null. */
export const sizeProblem = (bytes) =>
  bytes > limits.fileBytes ? {code: 'tooLarge', maxBytes: limits.fileBytes} : null;

function attempt(work) {
  try {
    return work();
  } catch {
    return undefined;
  }
}

// The encoding is blamed only if the file is otherwise whole JSON, so not for a picture or a file that was cut short.
function whyUnreadable(bytes, text) {
  const isOtherEncoding = text === undefined || text.includes('\0');
  const legible = (text ?? new TextDecoder().decode(bytes)).replace(/[\s\0\ufffd]/g, '');
  if (isOtherEncoding) {
    return legible.startsWith('{') && legible.endsWith('}') ? 'notUtf8' : 'notJson';
  }
  return legible === '' ? 'empty' : 'notJson';
}

/** Takes a file's name. Returns `{number, count}` if it is one part of a split export, or else null. */
export function partNamed(name) {
  const [, number, count] = /-part-(\d+)-of-(\d+)/.exec(name) ?? [];
  return number ? {number: Number(number), count: Number(count)} : null;
}

// An entry listed twice counts once; two different entries under one id cannot both be kept.
function recordFrom(file) {
  const byId = new Map();
  for (const [index, entry] of file.entries.entries()) {
    const first = byId.get(entry.id);
    if (first && differencesBetween(first, entry).length > 0) {
      const firstIndex = file.entries.findIndex(({id}) => id === entry.id);
      return {problem: {code: 'sharedId', entries: [firstIndex + 1, index + 1]}};
    }
    byId.set(entry.id, {...(first ? laterStamps(first, entry) : entry), caseId: file.case.id});
  }
  return {record: {case: file.case, entries: [...byId.values()]}};
}

/** Takes a file's bytes (Uint8Array). Returns `{record: {case, entries}}` or `{problem}`, and never throws. */
export function readRecordFile(bytes) {
  const tooLarge = sizeProblem(bytes.length);
  if (tooLarge) {
    return {problem: tooLarge};
  }
  const text = attempt(() => new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  const json = attempt(() => JSON.parse(text));
  if (json === undefined) {
    return {problem: {code: whyUnreadable(bytes, text)}};
  }
  const {success, output, issues} = v.safeParse(fileSchema, json, {abortEarly: true});
  return success ? recordFrom(output) : {problem: problemFromIssue(issues[0])};
}
