import {eventTypes} from '../catalog/EventTypes';
import {Icon} from '../device/icons';
import {colours} from '../theme/Colours';

export function EventIcon({type, size = 26}) {
  const {icon, tint} = eventTypes[type];
  return <Icon name={icon} size={size} color={colours[tint]} />;
}
