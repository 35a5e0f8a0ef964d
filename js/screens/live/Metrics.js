import {useMemo} from 'react';
import {tickerLength} from '../../catalog/Defaults';
import {tileRows} from '../../catalog/EventTypes';
import {BANNER_HEIGHT} from '../../controls/Banner';
import {leadings} from '../../controls/Label';
import {useLayout} from '../../theme/Layout';
import {clamp, TARGET} from '../../theme/Shapes';
import {headerMetrics} from '../common/header/HeaderMetrics';

const TICKER_TITLE = 38;
const TICKER_EDGES = 6;

const tightLine = ({smallText}) => Math.round(smallText * leadings.tight);

/** The lines of a long note or phrase that fit a height. */
const linesIn = (height, room) => Math.floor(height / tightLine(room));

function phoneMetrics(room) {
  const {width, landscape, gap, smallText} = room;
  const dockWidth = landscape ? clamp(width * 0.45, 336, 400) : width;
  const tileWidth = ((landscape ? width - dockWidth : width) - 3 * gap) / 2;
  const tickerRowHeight = Math.max(landscape ? TARGET : 56, 3 * tightLine(room));
  return {
    tileWidth,
    tileHeight: 40 + 2 * Math.round(smallText * leadings.usual),
    plainTileHeight: 56,
    tileIcon: tileWidth < 138 ? 0 : 24,
    tileText: tileWidth < 160 ? 16 : 18,
    recallText: 14,
    dockWidth,
    stripWidth: dockWidth - 2 * gap,
    phraseHeight: 56,
    tickerRowHeight,
    tickerHeight: (tickerLength - 1) * tickerRowHeight,
    noteLines: linesIn(tickerRowHeight, room),
  };
}

function tabletMetrics(room) {
  const {width, height, landscape, roomy, gap, headerHeight} = room;
  const inner = width - 2 * gap;
  const bodyHeight = height - BANNER_HEIGHT - headerHeight - gap;

  // The ticker stands beside the tiles in landscape, and beside the quick phrases, under the tiles, in portrait.
  const phraseRowHeight = roomy ? 62 : 56;
  const lowerHeight = roomy ? clamp(height * 0.29, 320, 400) : clamp(height - 628, 250, 400);
  const gridHeight = bodyHeight - gap - (landscape ? phraseRowHeight : lowerHeight);
  const tickerHeight = landscape ? gridHeight : lowerHeight;
  const tickerTitled = landscape || roomy;
  const tickerWidth = landscape ? clamp(inner * 0.25, 240, 320) : Math.round(inner * (roomy ? 0.56 : 0.51));
  const phraseHeight = landscape ? phraseRowHeight : (tickerHeight - 2 * gap) / 3;
  const gridWidth = landscape ? inner - tickerWidth - gap : inner;

  const stripHeight = roomy ? 80 : TARGET + 16;
  const tileWidth = (gridWidth - (tileRows[0].length - 1) * gap) / tileRows[0].length;
  const tileHeight = (gridHeight - stripHeight - tileRows.length * gap) / tileRows.length;
  const tileText = clamp(gridWidth / 35, 17, 26);
  const recallText = tileWidth >= 170 && tileHeight >= 130 ? 16 : 14;
  return {
    tileWidth,
    tileIcon: clamp(Math.min(gridWidth / 16, (tileHeight - 1.2 * (tileText + 2 * recallText)) * 0.62), 24, 56),
    tileText,
    recallText,
    stripWidth: gridWidth,
    stripHeight,
    phraseHeight,
    phraseLines: linesIn(phraseHeight - 4, room),
    tickerWidth,
    tickerHeight,
    noteLines: linesIn((tickerHeight - TICKER_EDGES - (tickerTitled ? TICKER_TITLE : 0)) / tickerLength - 1, room),
    tickerTitled,
  };
}

/** The sizes of the Live panel's parts for the window as it is now. The object changes only when the window does. */
export function useMetrics() {
  const {phone, landscape, width, height, smallText} = useLayout();
  return useMemo(() => {
    const layout = {phone, landscape, width, height, smallText};
    const room = {...layout, ...headerMetrics(layout)};
    return {...room, ...(phone ? phoneMetrics(room) : tabletMetrics(room))};
  }, [phone, landscape, width, height, smallText]);
}
