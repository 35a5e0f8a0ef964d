import {caseIdOf} from './Keys';

/** A set of stored keys that knows each case's. A launch needs one case, so they are sorted out only for a listing. */
export function indexKeys(initial) {
  const keys = new Set(initial);
  let byCase = null;

  function file(key) {
    const caseId = caseIdOf(key);
    if (caseId) {
      byCase.set(caseId, (byCase.get(caseId) ?? new Set()).add(key));
    }
  }

  const search = (caseId) => [...keys].filter((key) => key.includes(caseId) && caseIdOf(key) === caseId);

  return {
    has: (key) => keys.has(key),

    add(key) {
      keys.add(key);
      if (byCase) {
        file(key);
      }
    },

    delete(key) {
      keys.delete(key);
      byCase?.get(caseIdOf(key))?.delete(key);
    },

    keysOfCase: (caseId) => (byCase ? [...(byCase.get(caseId) ?? [])] : search(caseId)),

    hasCases: () => [...keys].some(caseIdOf),

    caseIds() {
      if (!byCase) {
        byCase = new Map();
        keys.forEach(file);
      }
      return [...byCase.keys()].filter((caseId) => byCase.get(caseId).size > 0);
    },
  };
}
