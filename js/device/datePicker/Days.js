import moment from 'moment';

const DAY = 'YYYY-MM-DD';

/** Local noon of a "YYYY-MM-DD" day, an hour that no clock change skips. */
export const noonOf = (day) => moment(day, DAY).hour(12).toDate();

/** The local "YYYY-MM-DD" day of a Date. */
export const dayOf = (date) => moment(date).format(DAY);
