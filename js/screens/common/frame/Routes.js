/** The routes that are sheets over another screen. */
export const sheetNames = [
  'NewCase',
  'Phrases',
  'Timer',
  'EntryEditor',
  'CaseDetails',
  'PhraseForm',
  'GroupForm',
  'CaseMonths',
];

/** Makes a screen the only one on the stack. If it is there already it is kept as it is, not built again. */
function showOnly(navigation, name, params) {
  const existing = !params && navigation.getState()?.routes.find((route) => route.name === name);
  navigation.reset({index: 0, routes: [existing || {name, params}]});
}

export const showLive = (navigation) => showOnly(navigation, 'Live');
export const showCases = (navigation) => showOnly(navigation, 'Cases');
export const showEndedCase = (navigation, caseId) => showOnly(navigation, 'Timeline', {caseId});
