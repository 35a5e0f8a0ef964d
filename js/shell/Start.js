import {launch} from '../state/Launch';

// Storage is read while the screens' modules load and run.
launch();
