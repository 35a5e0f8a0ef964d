/** The phrase list of a first launch. The first six are the quick phrases on the Live panel. */
export const startingPhrases = [
  {
    group: 'Most used',
    phrases: [
      'Pulse check: no pulse',
      'Compressor change',
      'Defibrillator pads attached',
      'Resuscitation team arrived',
      'Reversible causes reviewed',
      'Tube confirmed by capnography',
    ],
  },
  {
    group: 'Rhythm and pulse',
    phrases: [
      'VF confirmed',
      'Pulseless VT confirmed',
      'PEA confirmed',
      'Asystole confirmed',
      'Organised rhythm seen',
      'Pulse check: pulse present',
    ],
  },
  {
    group: 'Drugs and fluids',
    phrases: [
      'Lidocaine given',
      'Magnesium sulfate given',
      'Calcium given',
      'Sodium bicarbonate given',
      'Fluid bolus given',
    ],
  },
  {
    group: 'CPR and defibrillator',
    phrases: [
      'Pad position changed',
      'Charge cancelled, no shock',
      'Mechanical CPR started',
      'Extracorporeal CPR started',
    ],
  },
  {
    group: 'Airway and breathing',
    phrases: ['Oxygen given', 'Airway attempt unsuccessful', 'End-tidal CO2 rose sharply'],
  },
  {
    group: 'Access and procedures',
    phrases: ['Access attempt unsuccessful', 'Blood gas taken', 'Bedside ultrasound performed', 'Chest decompressed'],
  },
  {
    group: 'Reversible causes',
    phrases: [
      'Hypoxia suspected',
      'Hypovolaemia suspected',
      'Acidosis suspected',
      'High potassium suspected',
      'Low potassium suspected',
      'Hypothermia suspected',
      'Tension pneumothorax suspected',
      'Cardiac tamponade suspected',
      'Toxic cause suspected',
      'Coronary thrombosis suspected',
      'Pulmonary embolism suspected',
    ],
  },
  {
    group: 'Team',
    phrases: [
      'Arrest recognised',
      'Arrest witnessed or monitored',
      'Resuscitation team called',
      'Team leader identified',
      'Clocks compared',
    ],
  },
  {
    group: 'After ROSC',
    phrases: [
      'Blood pressure measured',
      '12-lead ECG recorded',
      'Vasopressor infusion started',
      'Temperature control started',
      'Transferred to intensive care',
    ],
  },
  {
    group: 'Decisions and family',
    phrases: ['Family informed', 'Do-not-resuscitate order found', 'Death confirmed'],
  },
];
