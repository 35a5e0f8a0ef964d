/** A decorative icon, hidden from screen readers. The page's CSS draws the glyph, so it adds no text to its parent. */
export function Icon({name, size, color}) {
  return <span aria-hidden data-icon={name} style={{color, fontSize: size}} />;
}
