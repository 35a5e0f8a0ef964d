import {rhythms} from '../catalog/Details';

const namesBy = (spelling) => new Map(rhythms.map((rhythm) => [rhythm[spelling].toLowerCase(), rhythm.name]));
const namesByType = {rhythm_check: namesBy('name'), note: namesBy('phrase')};

/** The name of the rhythm that an entry finds, or null. */
export const rhythmOf = ({type, text}) => (text && namesByType[type]?.get(text.trim().toLowerCase())) || null;
