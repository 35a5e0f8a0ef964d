import {heights, widths} from '../../../theme/Breakpoints';
import {clamp, SMALL_TEXT} from '../../../theme/Shapes';

function phoneHeader({landscape}) {
  return {gap: 8, rowHeights: landscape ? [68] : [72, 56], clockSize: landscape ? 24 : 28};
}

function tabletHeader({width, height, roomy}) {
  const gap = roomy ? 12 : 8;
  const inner = width - 2 * gap;
  const oneRow = inner >= widths.headerInOneRow;
  const stackedHeight = roomy ? clamp(height * 0.088, 84, 104) : 80;
  const cardHeight = oneRow ? clamp(Math.min(height * 0.137, inner / 8), 84, 132) : stackedHeight;
  return {
    gap,
    rowHeights: oneRow ? [cardHeight] : [cardHeight, cardHeight],
    clockSize: clamp(Math.min((cardHeight - 40) * 0.72, oneRow ? inner / 21 : 56), 30, 60),
  };
}

/** The header's sizes in a window from `useLayout`. */
export function headerMetrics(layout) {
  const {phone, landscape, width, height, smallText} = layout;
  const roomy = !phone && (landscape ? height >= heights.roomyPanel : width >= widths.roomyPanel);
  const header = phone ? phoneHeader(layout) : tabletHeader({width, height, roomy});
  // A card has up to three lines of small text, which may be enlarged.
  const rowHeights = header.rowHeights.map((row) => row + 4 * (smallText - SMALL_TEXT));
  return {
    ...header,
    rowHeights,
    roomy,
    headerHeight: rowHeights.reduce((sum, row) => sum + row + header.gap, header.gap),
  };
}
