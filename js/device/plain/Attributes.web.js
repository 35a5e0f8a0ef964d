import {StyleSheet} from 'react-native';

// The compiled form of each list of styles seen so far, as a tree keyed by the style objects.
const compiled = {};

function compile(style) {
  let node = compiled;
  for (const part of [style].flat(Infinity).filter(Boolean)) {
    node.next ??= new WeakMap();
    if (!node.next.has(part)) {
      node.next.set(part, {});
    }
    node = node.next.get(part);
  }
  return (node.result ??= StyleSheet(style));
}

// These mean nothing in a browser, and react-native-web drops them too.
const nativeOnly = new Set(['accessible', 'allowFontScaling']);

/** The DOM attributes for React Native props, on an element of a class from web/Page.css. Throws at any other prop. */
export function attributesFor(baseClass, {style, testID, children, role, ...props}) {
  const [className, inlineStyle] = compile(style);
  const attributes = {
    className: `${baseClass} ${className}`,
    style: inlineStyle,
    'data-testid': testID,
    role,
    children,
  };
  for (const name in props) {
    if (name.startsWith('aria-')) {
      attributes[name] = props[name];
    } else if (props[name] !== undefined && !nativeOnly.has(name)) {
      throw new Error(`A plain element cannot honour "${name}". Use React Native's View or Text.`);
    }
  }
  return attributes;
}
