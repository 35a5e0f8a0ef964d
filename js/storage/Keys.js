export const ACTIVE = 'active';
export const SETTINGS = 'settings';
export const PHRASES = 'phrases';

export const caseKey = (caseId) => `case:${caseId}`;
export const timerKey = (caseId) => `timer:${caseId}`;
export const pageKey = (caseId, page) => (page === 0 ? `entries:${caseId}` : `entries:${caseId}:${page}`);

/** Returns `{kind, caseId, page}` for a key that belongs to a case, else null. */
export function parseKey(key) {
  const [, kind, caseId, page = 0] = /^(case|timer|entries):([^:~]+)(?::(\d+))?/.exec(key) ?? [];
  return kind ? {kind, caseId, page: Number(page)} : null;
}
