import {listed} from './Counting';

export const summary = {
  title: 'Summary',
  firstShock: 'First shock',
  shocks: 'Shocks',
  doses: 'Adrenaline doses',
  rosc: 'ROSC',
  total: 'Total duration',
  none: 'Not recorded',
  at: (times) => `at ${listed(times)}`,
  more: (count) => `and ${count} more`,
  phases: {arrest: 'Arrest', rosc: 'ROSC', rearrest: 'Re-arrest', terminated: 'Terminated'},
};
