/** The phrase list of a first launch. The first six are the quick phrases on the Live panel. */
export const startingPhrases = [
  {
    group: 'Each cycle',
    phrases: [
      'VF confirmed',
      'Pulseless VT confirmed',
      'PEA confirmed',
      'Asystole confirmed',
      'Pulse check: no pulse',
      'Compressor change',
      'Organised rhythm seen',
      'Pulse check: pulse present',
    ],
  },
  {
    group: 'CPR and defibrillator',
    phrases: [
      'Defibrillator pads attached',
      'Pad position changed',
      'Charge cancelled, no shock',
      'Mechanical CPR started',
      'Extracorporeal CPR started',
    ],
  },
  {
    group: 'Airway and breathing',
    phrases: [
      'Bag-mask ventilation started',
      'Oxygen given',
      'Supraglottic airway inserted',
      'Tracheal tube inserted',
      'Tube confirmed by capnography',
      'Airway attempt unsuccessful',
      'End-tidal CO2 rose sharply',
    ],
  },
  {
    group: 'Access and procedures',
    phrases: [
      'Intravenous line placed',
      'Intraosseous needle placed',
      'Access attempt unsuccessful',
      'Blood gas taken',
      'Bedside ultrasound performed',
      'Chest decompressed',
    ],
  },
  {
    group: 'Drugs and fluids',
    phrases: [
      'Adrenaline dose was 1 mg',
      'Amiodarone dose was 300 mg',
      'Amiodarone dose was 150 mg',
      'Lidocaine given',
      'Magnesium sulfate given',
      'Calcium given',
      'Sodium bicarbonate given',
      'Fluid bolus given',
    ],
  },
  {
    group: 'Reversible causes',
    phrases: [
      'Reversible causes reviewed',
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
      'Resuscitation team arrived',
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
