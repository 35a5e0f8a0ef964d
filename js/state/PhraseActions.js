import {putPhrase, removePhrase, shiftPhrase, stepGroup, stepPhrase, withGroupRenamed} from '../record/Phrases';
import {editPhrases} from '../storage/Changes';
import {repository} from './Records';

/** Makes an action of a rule from record/Phrases.js. It takes what the rule takes after the list. */
const storing =
  (rule) =>
  (...values) =>
    repository().saveWithRetry(editPhrases((phrases) => rule(phrases, ...values)));

export const savePhrase = storing(putPhrase);
export const deletePhrase = storing(removePhrase);
export const dragPhrase = storing(shiftPhrase);
export const movePhrase = storing(stepPhrase);
export const moveGroup = storing(stepGroup);
export const renameGroup = storing(withGroupRenamed);
