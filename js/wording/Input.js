/** The rule that a typed value broke, by the `rule` of a problem. */
export const rules = {
  energy: ({min, max}) => `An energy is a whole number from ${min} to ${max} J.`,
  seconds: ({min, max}) => `Enter a whole number of seconds from ${min} to ${max}.`,
  presetCount: ({min, max}) => `The list holds from ${min} to ${max} presets.`,
  presetRepeated: ({value}) => `${value} J is already a preset. Each may stand only once.`,
  empty: () => 'This cannot be empty.',
  tooLong: ({max, length}) => `The limit is ${max} characters, and this has ${length}.`,
  notATime: () => 'Enter a time as hh:mm:ss, such as 09:05:07 or 9:05:07 pm.',
  notADate: () => 'Choose a real date.',
  skippedTime: () => 'That time does not exist on that day, because the clocks went forward.',
  future: () => 'That time is in the future. It cannot be later than now.',
  longBeforeStart: () => 'An entry cannot be more than 1 hour before the start of the case.',
  startTooEarly: () => 'A case cannot start more than 24 hours ago.',
  startAfterEnd: () => 'The start cannot be later than the end.',
  endBeforeStart: () => 'The end cannot be earlier than the start.',
  noEvent: () => 'Choose what happened.',
};

export const timeEntry = {
  time: 'Time',
  date: 'Date',
  dateOf: (day) => `Date (${day})`,
  now: 'Now',
  step: (seconds) =>
    `${seconds < 0 ? '−' : '+'}${Math.abs(seconds % 60 ? seconds : seconds / 60)} ${seconds % 60 ? 's' : 'min'}`,
};
