/** Each rhythm as a Rhythm check's text, with the starting phrase that states the same finding. */
export const rhythms = [
  {name: 'VF', phrase: 'VF confirmed'},
  {name: 'Pulseless VT', phrase: 'Pulseless VT confirmed'},
  {name: 'PEA', phrase: 'PEA confirmed'},
  {name: 'Asystole', phrase: 'Asystole confirmed'},
  {name: 'Organised rhythm', phrase: 'Organised rhythm seen'},
];

/** The texts that one more tap can give an entry, by its type. They record what was done and prompt nothing. */
export const detailChoices = {
  rhythm_check: rhythms.map(({name}) => name),
  adrenaline: ['1 mg IV', '1 mg IO'],
  amiodarone: ['300 mg', '150 mg'],
  airway: ['Bag-mask', 'Supraglottic airway', 'Tracheal tube', 'Surgical airway'],
  access: ['IV', 'IO', 'Central line'],
};
