import {startingPhrases} from '../catalog/StartingPhrases';

// A phrase list is an array in `order`, with each group's phrases next to each other.

const numbered = (phrases) => phrases.map((phrase, order) => ({...phrase, order}));

/** The list of a first launch. */
export const seedPhrases = (newId) =>
  numbered(startingPhrases.flatMap(({group, phrases}) => phrases.map((text) => ({id: newId(), group, text}))));

/** Returns `[{group, phrases}]` in the list's order. */
export function groupPhrases(phrases) {
  const groups = [...new Set(phrases.map((phrase) => phrase.group))];
  return groups.map((group) => ({group, phrases: phrases.filter((phrase) => phrase.group === group)}));
}

export const removePhrase = (phrases, id) => numbered(phrases.filter((phrase) => phrase.id !== id));

/** Adds `{id, group, text}` or changes the phrase with that id. One that is new to a group goes to that group's end. */
export function putPhrase(phrases, put) {
  if (phrases.some(({id, group}) => id === put.id && group === put.group)) {
    return phrases.map((phrase) => (phrase.id === put.id ? {...phrase, text: put.text} : phrase));
  }
  return numbered(groupPhrases([...removePhrase(phrases, put.id), put]).flatMap((group) => group.phrases));
}

/** The list as an editor shows it: each group's heading `{group}`, then its phrases. */
export const withHeadings = (phrases) => groupPhrases(phrases).flatMap(({group, phrases: own}) => [{group}, ...own]);

/** Moves a phrase by a number of rows of `withHeadings`. Passing a heading takes it into the neighbouring group. */
export function shiftPhrase(phrases, id, steps) {
  const rows = withHeadings(phrases);
  const from = rows.findIndex((row) => row.id === id);
  const [moved] = rows.splice(from, 1);
  const to = Math.min(rows.length, Math.max(1, from + steps));
  rows.splice(to, 0, {...moved, group: rows[to - 1].group});
  return numbered(rows.filter((row) => row.id));
}
