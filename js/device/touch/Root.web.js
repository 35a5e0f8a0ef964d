// A browser's taps need no gesture library, which keeps it out of the first load.
export {Box as TouchRoot} from '../plain';
