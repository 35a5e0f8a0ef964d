/**
 * Makes an action do nothing once its screen has been left, so that a double tap on Save saves and
 * closes only once.
 */
export const unlessLeft =
  (navigation, action) =>
  (...values) =>
    navigation.isFocused() ? action(...values) : undefined;

/** Leaves a screen or sheet, unless that has happened already. */
export const leave = (navigation) => unlessLeft(navigation, navigation.goBack)();
