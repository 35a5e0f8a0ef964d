import {useMemo} from 'react';
import {useLayout} from '../../theme/Layout';
import {TARGET} from '../../theme/Shapes';

const clamp = (value, least, most) => Math.round(Math.min(most, Math.max(least, value)));

function phoneMetrics({width, height, landscape}) {
  const gap = 8;
  const dockWidth = landscape ? clamp(width * 0.4, 250, 360) : width;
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
    noteLines: 2,
  };
}

function tabletMetrics({width, height, landscape}) {
  const roomy = landscape ? height >= 720 : width >= 600;
  const gap = roomy ? 12 : 8;
  const inner = width - 2 * gap;
  const headerRows = inner < 740 ? 2 : 1;
  const cardHeight =
    headerRows === 1 ? clamp(Math.min(height * 0.137, inner / 8), 84, 132) : clamp(height * 0.088, 84, 104);
  const tickerWidth = landscape ? clamp(inner * 0.25, 232, 320) : Math.round(inner * 0.5);
  const gridWidth = landscape ? inner - tickerWidth - gap : inner;
  return {
    gap,
    headerRows,
    cardHeight,
    clockSize: clamp(Math.min((cardHeight - 40) * 0.72, headerRows === 1 ? inner / 21 : 56), 30, 60),
    tileIcon: clamp(Math.min(gridWidth / 16, height / 16), 34, 56),
    tileText: clamp(gridWidth / 35, 17, 26),
    tickerWidth,
    stripWidth: gridWidth,
    stripHeight: roomy ? 80 : TARGET + 16,
    phraseHeight: roomy ? 62 : 56,
    noteLines: landscape ? 3 : 2,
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
