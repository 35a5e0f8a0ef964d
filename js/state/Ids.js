import uuid from 'react-native-uuid';
import {randomBytes} from '../device/random';

/** A random UUID. Merging trusts ids, so they come from the system's random source and not from Math.random. */
export const newId = () => uuid.v4({random: randomBytes(16)});

/** The id of one run of a timer's end entry: the same however often that end is noticed. */
export const timerEndId = (timer) => uuid.v5(`${timer.startedAt}/${timer.durationS}`, timer.caseId);
