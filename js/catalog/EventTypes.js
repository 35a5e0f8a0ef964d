/** Every entry type, with its icon and the theme colour of that icon. */
export const eventTypes = {
  cpr_start: {icon: 'play-circle', tint: 'teal'},
  cpr_pause: {icon: 'pause-circle', tint: 'teal'},
  rhythm_check: {icon: 'pulse', tint: 'teal'},
  shock: {icon: 'flash', tint: 'brown'},
  adrenaline: {icon: 'needle', tint: 'purple'},
  amiodarone: {icon: 'bottle-tonic-plus', tint: 'purple'},
  airway: {icon: 'lungs', tint: 'blue'},
  access: {icon: 'iv-bag', tint: 'blue'},
  rosc: {icon: 'heart-pulse', tint: 'green'},
  rearrest: {icon: 'heart-broken', tint: 'red'},
  termination: {icon: 'stop-circle', tint: 'slate'},
  note: {icon: 'message-text', tint: 'slate'},
  timer_end: {icon: 'timer-outline', tint: 'slate'},
};

/** The types that have a tile on the Live panel, as the rows of a tablet's grid. */
export const tileRows = [
  ['cpr_start', 'cpr_pause', 'rhythm_check', 'shock'],
  ['adrenaline', 'amiodarone', 'airway', 'access'],
  ['rosc', 'rearrest', 'termination'],
];
