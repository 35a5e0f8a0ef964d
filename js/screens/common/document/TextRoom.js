// The paper and the chart are laid out before any font is at hand, so the room that text takes is estimated, on the
// generous side for Roboto, Helvetica and Arial.

const emsByCharacter = new Map(
  [
    [" \u00a0.,:;'’!|()[]/·iljtfI", 0.34],
    ['abcdeghknopqrsuvxyz0123456789+-', 0.58],
    ['mwMW@%', 1],
  ].flatMap(([characters, ems]) => [...characters].map((character) => [character, ems])),
);

/** The width of text on one line, in the units of its size. */
export function widthOf(text, size) {
  let ems = 0;
  for (const character of text) {
    ems += emsByCharacter.get(character) ?? (character < '\u0400' ? 0.78 : character.length > 1 ? 1.3 : 1.05);
  }
  return ems * size;
}

/**
 * The lines that pieces of text take in a column. Each moves whole to the next line, and breaks only if it is longer.
 */
export function linesOfPieces(pieces, size, room) {
  let [lines, used] = [1, 0];
  for (const width of pieces.map((piece) => widthOf(piece, size))) {
    if (used + width > room) {
      lines += Math.ceil(width / room) - (used === 0 ? 1 : 0);
      used = width;
    } else {
      used += width;
    }
  }
  return lines;
}

/** The lines that text takes in a column, wrapped between its words. */
export const linesOf = (text, size, room) =>
  widthOf(text, size) <= room ? 1 : linesOfPieces(text.match(/[^ ]+ */g), size, room);
