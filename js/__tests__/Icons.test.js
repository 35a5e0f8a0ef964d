import fs from 'node:fs';
import path from 'node:path';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {render, screen} from '@testing-library/react-native';
import {eventTypes} from '../catalog/EventTypes';
import {iconNames} from '../catalog/Icons';
import {Icon} from '../device/icons';

test('every listed icon is in the font', () => {
  expect(iconNames.filter((name) => !glyphs[name])).toEqual([]);
});

test('the list holds exactly the icons that the app draws', () => {
  const source = ['controls', 'screens', 'shell']
    .map((folder) => path.join(__dirname, '..', folder))
    .flatMap((folder) => fs.readdirSync(folder, {recursive: true}).map((name) => path.join(folder, name)))
    .filter((file) => file.endsWith('.js'))
    .map((file) => fs.readFileSync(file, 'utf8'))
    .join('');
  const named = [
    ...source.matchAll(/(?:\bicon[=:] ?|<Icon name=)("[a-z-]+"|'[a-z-]+'|\w+ \? '[a-z-]+' : '[a-z-]+'|\{[^}]*'\})/g),
  ]
    .flatMap(([, value]) => value.match(/["'][a-z-]+["']/g))
    .map((quoted) => quoted.slice(1, -1));
  expect(new Set(iconNames)).toEqual(new Set([...named, ...Object.values(eventTypes).map(({icon}) => icon)]));
});

test('an icon draws its glyph and is hidden from screen readers', () => {
  const glyph = String.fromCodePoint(glyphs.flash);
  render(<Icon name="flash" size={24} color="black" />);
  expect(screen.getByText(glyph, {includeHiddenElements: true})).toBeTruthy();
  expect(screen.queryByText(glyph)).toBeNull();
});
