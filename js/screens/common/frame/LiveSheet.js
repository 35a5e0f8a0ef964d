import {useActive} from '../../../state/Records';
import {Header} from '../header/Header';
import {RouteSheet} from './RouteSheet';

/** A sheet over the Live panel, under a header that still works. */
export function LiveSheet(props) {
  return <RouteSheet {...props} above={<Header />} training={useActive(({details}) => details.training)} />;
}
