import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {render, screen} from '@testing-library/react-native';
import {iconNames} from '../catalog/Icons';
import {Icon} from '../device/icons';

test('every listed icon is in the font', () => {
  expect(iconNames.filter((name) => !glyphs[name])).toEqual([]);
});

test('an icon draws its glyph and is hidden from screen readers', () => {
  const glyph = String.fromCodePoint(glyphs.flash);
  render(<Icon name="flash" size={24} color="black" />);
  expect(screen.getByText(glyph, {includeHiddenElements: true})).toBeTruthy();
  expect(screen.queryByText(glyph)).toBeNull();
});
