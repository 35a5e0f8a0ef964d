import {loadedLater} from '../../controls/LoadedLater';

export const {load: loadLaterParts, useLoaded: useLaterParts} = loadedLater(() => import('./Parts'));
