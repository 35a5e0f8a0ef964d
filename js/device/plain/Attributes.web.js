import {StyleSheet} from 'react-native';

/** The DOM attributes for React Native props, on an element of a class from web/index.html. Only ARIA passes through. */
export function attributesFor(baseClass, {style, testID, children, role, ...props}) {
  const [className, inlineStyle] = StyleSheet(style);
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
    }
  }
  return attributes;
}
