import {StyleSheet} from '../device/plain';
import {colours} from './Colours';

export const fonts = {regular: 'Roboto-Regular', medium: 'Roboto-Medium'};

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** The size of the smallest text. */
export const SMALL_TEXT = 14;

/** A size in whole points, kept within limits. */
export const clamp = (size, least, most) => Math.round(Math.min(most, Math.max(least, size)));

/** Styles that many screens share. */
export const shapes = StyleSheet.create({
  fill: {flex: 1},
  anchor: {position: 'relative'},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  stack: {gap: 12},
  centre: {alignItems: 'center', justifyContent: 'center'},
  card: {backgroundColor: colours.page, borderRadius: 10, boxShadow: '0 0 5px 1px rgba(0, 0, 0, 0.22)'},
  ruled: {borderTopWidth: 1, borderTopColor: colours.line},
});
