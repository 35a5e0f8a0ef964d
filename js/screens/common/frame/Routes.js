import {CommonActions} from '@react-navigation/native';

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

/** Makes a screen the only one on the stack. One that is there already, or was built ahead, is not built again. */
function showOnly(navigation, name, params) {
  navigation.dispatch((state) => {
    const existing = !params && [...state.routes, ...state.preloadedRoutes].find((route) => route.name === name);
    return CommonActions.reset({...state, index: 0, routes: [existing || {name, params}], preloadedRoutes: []});
  });
}

export const showLive = (navigation) => showOnly(navigation, 'Live');
export const showCases = (navigation) => showOnly(navigation, 'Cases');
export const showEndedCase = (navigation, caseId) => showOnly(navigation, 'Timeline', {caseId});
