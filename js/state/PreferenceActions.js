import {editSettings} from '../storage/Changes';
import {repository} from './Records';

export const changeSettings = (changes) => repository().saveWithRetry(editSettings(changes));
