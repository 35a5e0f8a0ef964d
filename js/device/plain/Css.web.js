// The style properties that a plain element takes. In React Native the more particular of two wins, and in CSS the
// later, so they are written in this order.
export const properties = `
  flex gap margin padding borderWidth borderColor
  marginHorizontal marginVertical paddingHorizontal paddingVertical
  flexGrow flexShrink flexBasis flexDirection flexWrap rowGap columnGap alignItems alignSelf justifyContent
  marginTop marginRight marginBottom marginLeft paddingTop paddingRight paddingBottom paddingLeft
  borderTopWidth borderTopColor borderBottomWidth borderBottomColor borderRadius
  width minWidth maxWidth height minHeight maxHeight position top right bottom left zIndex overflow
  backgroundColor boxShadow opacity color fontFamily fontSize lineHeight textAlign textDecorationLine
  pointerEvents cursor touchAction userSelect contain visibility contentVisibility
`.match(/\w+/g);

const places = new Map(properties.map((property, place) => [property, place]));

const unitless = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex']);

const cssNames = {
  marginHorizontal: 'margin-inline',
  marginVertical: 'margin-block',
  paddingHorizontal: 'padding-inline',
  paddingVertical: 'padding-block',
  userSelect: '-webkit-user-select',
};

function declaration(property, value) {
  if (!places.has(property) || (property === 'pointerEvents' && value !== 'none')) {
    throw new Error(`A plain element cannot honour "${property}: ${value}". Use React Native's View or Text.`);
  }
  cssNames[property] ??= property.replace(/[A-Z]/g, '-$&').toLowerCase();
  return `${cssNames[property]}:${value}${typeof value === 'number' && !unitless.has(property) ? 'px' : ''}`;
}

/** The CSS declarations for one flat React Native style. */
export const cssOf = (style) =>
  Object.keys(style)
    .filter((property) => (style[property] ?? null) !== null)
    .sort((a, b) => places.get(a) - places.get(b))
    .map((property) => declaration(property, style[property]))
    .join(';');
