import {limits} from '../../catalog/Limits';
import {SCHEMA_VERSION} from '../CaseFields';

const limitsOf = {
  energyRange: () => limits.energyJ,
  tooLong: (issue) => ({max: issue.requirement}),
  notOption: (issue) => ({options: issue.expected.match(/\w+/g)}),
};

/** Takes an issue that the file schema raised. Returns the problem to tell, with the limits that its wording needs. */
export function problemFromIssue(issue) {
  const keys = (issue.path ?? []).map(({key}) => key);
  const [top, position] = keys;
  if (top === undefined || top === 'app') {
    return {code: 'otherApp'};
  }
  if (issue.message === 'tooManyEntries') {
    return {code: 'tooManyEntries', count: issue.input.length, max: issue.requirement};
  }
  if (issue.message === 'version' && Number.isFinite(issue.input)) {
    return {code: 'version', found: issue.input, supported: SCHEMA_VERSION};
  }
  const last = keys[keys.length - 1];
  const absent = issue.input === undefined || issue.input === null || issue.input === '';
  const reason = absent ? 'missing' : issue.message === 'version' ? 'notWhole' : issue.message;
  return {
    code: 'field',
    part: keys.length === 1 ? 'file' : top === 'case' ? 'case' : 'entry',
    entry: typeof position === 'number' ? position + 1 : null,
    field: typeof last === 'string' ? last : null,
    reason,
    ...limitsOf[reason]?.(issue),
  };
}
