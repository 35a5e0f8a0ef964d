const warnings = {near: 'Near interval', past: 'Past interval'};
const states = {cpr_start: 'CPR', cpr_pause: 'CPR paused', rosc: 'ROSC', rearrest: 'Re-arrest', shock: 'Shock'};

export const live = {
  elapsed: 'Elapsed',
  now: (time) => `now ${time}`,
  caseTime: (time) => `case time ${time}`,
  sinceAdrenaline: 'Since adrenaline',
  noDose: '--:--',
  noDoseYet: 'None recorded',
  lastDose: (time, warning) => (warning ? [warnings[warning], time] : [`last ${time}`]),
  adrenaline: 'Adrenaline',
  shocks: 'Shocks',
  checkCount: 'Check',
  shock: (number) => `Shock ${number}`,
  saved: (name) => `${name} saved`,
  choices: {
    shock: {caption: 'Energy given', add: 'Add energy'},
    rhythm_check: {caption: 'Rhythm seen', add: 'Add rhythm'},
    adrenaline: {caption: 'Dose given', add: 'Add dose'},
    amiodarone: {caption: 'Dose given', add: 'Add dose'},
    airway: {caption: 'Airway used', add: 'Add type'},
    access: {caption: 'Access gained', add: 'Add route'},
  },
  recall: (count, detail) => (detail ? `×${count} · ${detail}` : `×${count}`),
  ago: (span) => `${span} ago`,
  pausedFor: (span) => `paused ${span}`,
  state: (type, span) => (states[type] ? `${states[type]} ${span}` : type ? 'Terminated' : 'No CPR recorded'),
  lastEntries: 'Last entries',
  earlierEntries: 'Earlier entries',
  noEarlierEntries: 'No earlier entries',
  showLastEntries: 'Last 5',
  showTiles: 'Tiles',
  correct: (name) => `Correct ${name}`,
  noEntries: 'Tap an event to log it',
  undo: (name) => `Undo ${name}`,
  restore: (name) => `Restore ${name}`,
  undone: 'Undone',
  logged: (name) => `Logged ${name}`,
  stopTimerQuestion: 'Stop the timer?',
  stopTimer: 'Stop',
  keepTimer: 'Keep running',
  discardNote: 'Discard this note',
  phrases: 'Phrases',
  timeline: 'Timeline',
  endCase: 'End case',
};

function jump(byMs) {
  const seconds = Math.round(Math.abs(byMs) / 1000);
  const parts = {h: Math.floor(seconds / 3600), min: Math.floor(seconds / 60) % 60, s: seconds % 60};
  const amount = Object.entries(parts).flatMap(([unit, count]) => (count ? `${count} ${unit}` : []));
  return `${amount.join(' ')} ${byMs < 0 ? 'back' : 'forward'}`;
}

export const deviceClock = {
  said: (byMs) => `Device clock went ${jump(byMs)}. Case time kept.`,
  keep: 'OK',
  take: 'Use device clock',
  keptNote: (byMs) => `The device’s clock went ${jump(byMs)}. The case kept the clock that it began with.`,
  takenNote: (byMs) => `The device’s clock went ${jump(byMs)}, and the case followed it.`,
};

export const timer = {
  title: 'Timer',
  done: 'Done',
  of: (duration) => `of ${duration}`,
  paused: 'Paused',
  idle: 'Not started',
  ago: (span) => `${span} ago`,
  restart: 'Restart',
  named: (action) => `Timer: ${action}`,
  start: 'Start',
  resume: 'Resume',
  pause: 'Pause',
  reset: 'Reset',
  cycle: 'Cycle',
  interval: 'Adrenaline interval',
  defaultInterval: 'Interval (default)',
  custom: ({min, max}) => `Custom, ${min} to ${max} seconds`,
  set: 'Set',
  withCpr: 'Start with CPR',
  withCprHint: 'CPR start begins a 2:00 countdown for each new cycle.',
  chip: (reading) => `Timer ${reading}. Go to the Live panel`,
  tag: (reading) => `Timer ${reading}`,
  alert: {title: 'Timer ended', body: 'The countdown has reached zero.', channelName: 'Timer'},
};
