const isDigit = (codePoint) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode keeps each script's digits together, from zero to nine. */
function valueOf(digit) {
  const codePoint = digit.codePointAt(0);
  let before = 0;
  while (isDigit(codePoint - before - 1)) {
    before++;
  }
  return before % 10;
}

/** A typed number or time in plain characters: digits of any script as 0 to 9, and no invisible marks. */
export const withPlainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, valueOf)
    .trim();
