import {MINUTE} from '../catalog/Limits';
import {toMs} from './Instants';

/**
 * Whether an entry was made through Add entry. A file does not say, so one from a file counts if it was made over a
 * minute after its time, unless an edit or a timer that ended unwatched explains that.
 */
export const wasAddedLater = ({addedLater, type, at, createdAt, editedAt}) =>
  addedLater ?? (editedAt === null && type !== 'timer_end' && toMs(createdAt) - toMs(at) > MINUTE);
