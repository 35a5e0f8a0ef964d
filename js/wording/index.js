import {describeFileProblem} from './FileProblems';
import * as general from './General';
import * as merging from './Merging';
import * as recording from './Recording';
import * as reviewing from './Reviewing';

/** Every string that a user reads, by screen. */
export const words = {...general, ...recording, ...reviewing, ...merging, describeFileProblem};
