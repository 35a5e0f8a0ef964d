/** The kinds of case that the list can be narrowed to. */
export const caseKinds = ['all', 'real', 'training'];

/** The first instant (ms) of the local month in which a case started. */
function monthOf({startedAt}) {
  const start = new Date(startedAt);
  return new Date(start.getFullYear(), start.getMonth()).getTime();
}

const kindOf = ({training}) => (training ? 'training' : 'real');

/** The cases of a kind and, unless it is null, of a month. An unreadable one is in no narrower list than all. */
export function filterCases(cases, {kind, month}) {
  const fits = (details) => [kindOf(details), 'all'].includes(kind) && (month === null || monthOf(details) === month);
  return kind === 'all' && month === null ? cases : cases.filter((details) => !details.unreadable && fits(details));
}

/** Takes cases, newest first. Returns `[{month, count}]` in the same order. */
export function monthsOf(cases) {
  const counts = new Map();
  for (const month of cases.filter(({unreadable}) => !unreadable).map(monthOf)) {
    counts.set(month, (counts.get(month) ?? 0) + 1);
  }
  return [...counts].map(([month, count]) => ({month, count}));
}
