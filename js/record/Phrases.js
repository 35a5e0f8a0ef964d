import {startingPhrases} from '../catalog/StartingPhrases';

// A phrase list is an array in `order`, with each group's phrases next to each other. Groups' names match in any
// letter case, and a group is spelt as its first phrase has it.

const numbered = (phrases) => phrases.map((phrase, order) => ({...phrase, order}));

const folded = (group) => group.normalize().toLowerCase();

export const isSameGroup = (a, b) => folded(a) === folded(b);

/** The list of a first launch. */
export const seedPhrases = (newId) =>
  numbered(startingPhrases.flatMap(({group, phrases}) => phrases.map((text) => ({id: newId(), group, text}))));

/** Returns `[{group, phrases}]` in the list's order. */
export function groupPhrases(phrases) {
  const groups = new Map();
  for (const phrase of phrases) {
    const name = folded(phrase.group);
    if (!groups.has(name)) {
      groups.set(name, {group: phrase.group, phrases: []});
    }
    groups.get(name).phrases.push(phrase);
  }
  return [...groups.values()];
}

const listOf = (groups) =>
  numbered(groups.flatMap(({group, phrases}) => phrases.map((phrase) => ({...phrase, group}))));

export const removePhrase = (phrases, id) => numbered(phrases.filter((phrase) => phrase.id !== id));

/** Adds `{id, group, text}` or changes the phrase with that id. One that is new to a group goes to that group's end. */
export function putPhrase(phrases, put) {
  if (phrases.some(({id, group}) => id === put.id && isSameGroup(group, put.group))) {
    return phrases.map((phrase) => (phrase.id === put.id ? {...phrase, text: put.text} : phrase));
  }
  return listOf(groupPhrases([...removePhrase(phrases, put.id), put]));
}

/** Renames a group. Given another group's name, it joins that one. */
export function withGroupRenamed(phrases, from, to) {
  const renamed = phrases.map((phrase) => (isSameGroup(phrase.group, from) ? {...phrase, group: to} : phrase));
  return listOf(groupPhrases(renamed));
}

/** Swaps a group with the one above it (-1) or below it (1), if there is one. */
export function stepGroup(phrases, name, step) {
  const groups = groupPhrases(phrases);
  const from = groups.findIndex(({group}) => isSameGroup(group, name));
  if (!groups[from] || !groups[from + step]) {
    return phrases;
  }
  groups.splice(from + step, 0, ...groups.splice(from, 1));
  return listOf(groups);
}

/** The list as an editor shows it: each group's heading `{group}`, then its phrases. */
export const withHeadings = (phrases) => groupPhrases(phrases).flatMap(({group, phrases: own}) => [{group}, ...own]);

/** Moves a phrase by a number of rows of `withHeadings`. Passing a heading takes it into the neighbouring group. */
export function shiftPhrase(phrases, id, steps) {
  const rows = withHeadings(phrases);
  const from = rows.findIndex((row) => row.id === id);
  if (from < 0) {
    return phrases;
  }
  const [moved] = rows.splice(from, 1);
  const to = Math.min(rows.length, Math.max(1, from + steps));
  rows.splice(to, 0, {...moved, group: rows[to - 1].group});
  return numbered(rows.filter((row) => row.id));
}

/**
 * Moves a phrase one row up (-1) or down (1). A group's only phrase takes the group along, which would else be lost.
 */
export function stepPhrase(phrases, id, step) {
  const alone = groupPhrases(phrases).find(({phrases: own}) => own.length === 1 && own[0].id === id);
  return alone ? stepGroup(phrases, alone.group, step) : shiftPhrase(phrases, id, step);
}
