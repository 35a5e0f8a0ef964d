// A browser's taps need no gesture library, which keeps it out of the first load.
export {View as TouchRoot} from 'react-native';
