import {putPhrase, removePhrase, shiftPhrase} from '../record/Phrases';
import {editPhrases, editSettings} from '../storage/Changes';
import {newId} from './Ids';
import {repository} from './Records';

export const changeSettings = (changes) => repository().keep(editSettings(changes));

const changePhrases = (edit) => repository().keep(editPhrases(edit));

/** Adds a phrase, or renames the one with the given id. */
export const savePhrase = ({id = newId(), group, text}) => changePhrases((all) => putPhrase(all, {id, group, text}));

export const deletePhrase = (id) => changePhrases((all) => removePhrase(all, id));

export const movePhrase = (id, steps) => changePhrases((all) => shiftPhrase(all, id, steps));
