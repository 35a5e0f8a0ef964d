import {useMemo} from 'react';
import {tickerLength} from '../../catalog/Defaults';
import {BANNER_HEIGHT} from '../../controls/Banner';
import {useLayout} from '../../theme/Layout';
import {TARGET} from '../../theme/Shapes';

const SMALL_LINE = 17;
const TICKER_TITLE = 38;
const TICKER_EDGES = 6;

const clamp = (value, least, most) => Math.round(Math.min(most, Math.max(least, value)));

/** The lines of the smallest text that fit a height. */
const linesIn = (height) => Math.floor(height / SMALL_LINE);

function phoneMetrics({width, height, landscape}) {
  const gap = 8;
  const dockWidth = landscape ? clamp(width * 0.4, 250, 360) : width;
  const tickerRowHeight = 56;
  return {
    gap,
    headerRows: landscape ? 1 : 2,
    cardHeight: 64,
    clockSize: landscape ? clamp(width / 27, 22, 32) : 32,
    tileHeight: height < 700 ? 70 : 80,
    tileIcon: 32,
    tileText: 18,
    dockWidth,
    stripWidth: dockWidth - 2 * gap,
    stripHeight: TARGET + 16,
    phraseHeight: 56,
    tickerRowHeight,
    tickerHeight: tickerLength * tickerRowHeight + TICKER_TITLE + TICKER_EDGES,
    tickerTitled: true,
    noteLines: linesIn(tickerRowHeight),
  };
}

function tabletMetrics({width, height, landscape}) {
  const roomy = landscape ? height >= 720 : width >= 600;
  const gap = roomy ? 12 : 8;
  const inner = width - 2 * gap;
  const headerRows = inner < 740 ? 2 : 1;
  const cardHeight =
    headerRows === 1
      ? clamp(Math.min(height * 0.137, inner / 8), 84, 132)
      : roomy
        ? clamp(height * 0.088, 84, 104)
        : 80;
  const headerHeight = headerRows * (cardHeight + gap) + gap;

  // The ticker stands beside the tiles in landscape, and beside the quick phrases, under the tiles, in portrait.
  const phraseRowHeight = roomy ? 62 : 56;
  const tickerHeight = landscape
    ? height - BANNER_HEIGHT - headerHeight - phraseRowHeight - 2 * gap
    : roomy
      ? clamp(height * 0.29, 320, 400)
      : clamp(height - 608, 250, 400);
  const tickerTitled = landscape || roomy;
  const tickerWidth = landscape ? clamp(inner * 0.25, 240, 320) : Math.round(inner * (roomy ? 0.56 : 0.51));
  const phraseHeight = landscape ? phraseRowHeight : (tickerHeight - 2 * gap) / 3;
  const gridWidth = landscape ? inner - tickerWidth - gap : inner;
  return {
    gap,
    headerRows,
    cardHeight,
    clockSize: clamp(Math.min((cardHeight - 40) * 0.72, headerRows === 1 ? inner / 21 : 56), 30, 60),
    tileIcon: clamp(Math.min(gridWidth / 16, height / 16), 34, 56),
    tileText: clamp(gridWidth / 35, 17, 26),
    stripWidth: gridWidth,
    stripHeight: roomy ? 80 : TARGET + 16,
    phraseHeight,
    phraseLines: linesIn(phraseHeight - 4),
    tickerWidth,
    tickerHeight,
    noteLines: linesIn((tickerHeight - TICKER_EDGES - (tickerTitled ? TICKER_TITLE : 0)) / tickerLength - 1),
    tickerTitled,
  };
}

/** The sizes of the Live panel's parts for the window as it is now. The object changes only when the window does. */
export function useMetrics() {
  const {phone, landscape, width, height} = useLayout();
  return useMemo(() => {
    const room = {phone, landscape, width, height};
    return {...room, ...(phone ? phoneMetrics(room) : tabletMetrics(room))};
  }, [phone, landscape, width, height]);
}
