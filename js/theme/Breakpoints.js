// The sizes, in points, at which the layout changes.

/** The least widths, of a screen or of a part of one, that have room for each thing. */
export const widths = {
  rowOnOneLine: 560,
  textBesideControls: 600,
  roomyPanel: 600,
  fourColumns: 680,
  labelledRail: 740,
  headerInOneRow: 740,
  sideBySide: 900,
  largerPhrases: 1000,
};

/** The least heights of a screen that have room for each thing. */
export const heights = {notices: 500, pinnedParts: 720, roomyPanel: 720};

const TABLET_SIDE = 600;

export const isPhone = ({width, height}) => Math.min(width, height) < TABLET_SIDE;

/** The smallest windows in which the Live panel is whole, by their shorter and longer sides. */
export const tightestWindows = {phone: {short: 360, long: 640}, tablet: {short: TABLET_SIDE, long: 960}};
