import {listed} from './Counting';

export const summary = {
  title: 'Summary',
  firstShock: 'First shock',
  shocks: 'Shocks',
  doses: 'Adrenaline doses',
  rosc: 'ROSC',
  arrestTime: 'Time in arrest',
  total: 'Total duration',
  none: 'Not recorded',
  withheld: 'Withheld',
  seeReport: 'See Report',
  notFinal: 'Not final',
  repeated: 'Not final: see Report',
  soFar: 'so far',
  start: (time) => `Start ${time}`,
  end: (time) => `End ${time}`,
  times: (times, more) => listed(more > 0 ? [...times, `${more} more`] : times),
  phases: {arrest: 'Arrest', rosc: 'ROSC', rearrest: 'Re-arrest', terminated: 'Terminated'},
};
