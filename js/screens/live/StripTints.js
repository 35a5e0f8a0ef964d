import {StyleSheet} from '../../device/plain';
import {colours} from '../../theme/Colours';

const tints = (fill, ink) =>
  StyleSheet.create({
    strip: {backgroundColor: fill},
    tile: {backgroundColor: fill, borderColor: ink},
    timeLeft: {backgroundColor: ink},
  });

const energy = tints(colours.cream, colours.brown);
const detail = tints(colours.paleTeal, colours.teal);

/** The colours that tie the open strip to the tile whose entry it is for. */
export const stripTints = (type) => (type === 'shock' ? energy : detail);
