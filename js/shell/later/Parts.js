// What no first screen needs. A browser fetches it once that is drawn. Each part's modules run when it is first used.

export const routes = {
  NewCase: () => require('../../screens/newCase/NewCaseSheet').NewCaseSheet,
  Phrases: () => require('../../screens/phrases/PhrasesSheet').PhrasesSheet,
  Timer: () => require('../../screens/timer/TimerSheet').TimerSheet,
  Timeline: () => require('../../screens/timeline/TimelineScreen').TimelineScreen,
  EntryEditor: () => require('../../screens/entryEditor/EntryEditorSheet').EntryEditorSheet,
  CaseDetails: () => require('../../screens/caseDetails/CaseDetailsSheet').CaseDetailsSheet,
  Merge: () => require('../../screens/merge/MergeScreen').MergeScreen,
  CountCheck: () => require('../../screens/merge/CountCheckScreen').CountCheckScreen,
  Report: () => require('../../screens/report/ReportRoute').ReportRoute,
  GroupForm: () => require('../../screens/phraseEditor/GroupFormSheet').GroupFormSheet,
  CaseMonths: () => require('../../screens/cases/MonthSheet').MonthSheet,
  Settings: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  PhraseEditor: () => require('../../screens/phraseEditor/PhraseEditorScreen').PhraseEditorScreen,
  PhraseForm: () => require('../../screens/phraseEditor/PhraseFormSheet').PhraseFormSheet,
};

export const overlays = {
  question: () => require('../overlays/QuestionDialog').QuestionDialog,
  toast: () => require('../overlays/ToastHost').ToastHost,
  progress: () => require('../overlays/ProgressCard').ProgressCard,
};

export const lists = {
  cases: () => require('../../screens/cases/FilteredCases'),
  long: () => require('../../controls/LongList'),
};
