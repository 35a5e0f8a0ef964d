import * as alerts from './Alerts';
import * as cases from './Cases';
import {describeFileProblem} from './FileProblems';
import * as files from './Files';
import * as general from './General';
import * as input from './Input';
import * as merging from './Merging';
import * as phrases from './Phrases';
import * as recording from './Recording';
import * as report from './Report';
import * as reviewing from './Reviewing';
import * as settings from './Settings';
import * as storage from './Storage';
import * as summary from './Summary';

/** Every string that a user reads, by screen. */
export const words = {
  ...alerts,
  ...cases,
  ...files,
  ...general,
  ...input,
  ...merging,
  ...phrases,
  ...recording,
  ...report,
  ...reviewing,
  ...settings,
  ...storage,
  ...summary,
  describeFileProblem,
};
