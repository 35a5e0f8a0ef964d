// Long lists need each row's height before it is drawn (see RowList), so the room that text takes is estimated,
// on the generous side.

/** The width in points of text on one line. */
export function widthOf(text, size) {
  let ems = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const isLowerCaseLatin = (code > 96 && code < 128) || code < 48;
    ems += isLowerCaseLatin ? 0.52 : code < 0x1100 ? 0.68 : 1;
  }
  return ems * size;
}

/** The lines that text of a width takes in a column, where wrapping leaves the end of each line empty. */
export const linesFor = (textWidth, room) => (textWidth <= room ? 1 : Math.ceil(textWidth / Math.max(room - 36, 40)));
