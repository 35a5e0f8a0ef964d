export const ACTIVE = 'active';
export const SETTINGS = 'settings';
export const PHRASES = 'phrases';

// The kinds of row that a case keeps in pages.
export const ENTRIES = 'entries';
export const HISTORY = 'history';

export const caseKey = (caseId) => `case:${caseId}`;
export const timerKey = (caseId) => `timer:${caseId}`;
export const pageKey = (kind, caseId, page) => (page === 0 ? `${kind}:${caseId}` : `${kind}:${caseId}:${page}`);

const keyOfCase = /^(case|timer|entries|history):([^:~]+)(?::(\d+))?/;

export const caseIdOf = (key) => keyOfCase.exec(key)?.[2];

/** Returns `{kind, caseId, page}` for a key that belongs to a case, else null. */
export function parseKey(key) {
  const [, kind, caseId, page = 0] = keyOfCase.exec(key) ?? [];
  return kind ? {kind, caseId, page: Number(page)} : null;
}
