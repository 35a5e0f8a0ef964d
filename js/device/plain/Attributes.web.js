import {classOf} from './Classes.web';

const sameInBrowser = new Set(['children', 'role', 'inert', 'tabIndex', 'onKeyDownCapture']);

// These mean nothing in a browser, and react-native-web drops them too.
const nativeOnly = new Set(['accessible', 'allowFontScaling', 'alwaysBounceVertical', 'collapsable']);

/** The DOM attributes for React Native props, on an element of a class from web/Page.css. Throws at any other prop. */
export function attributesFor(baseClass, props) {
  const attributes = {className: `${baseClass} ${classOf(props.style)}`};
  for (const name in props) {
    if (name === 'testID') {
      attributes['data-testid'] = props.testID;
    } else if (sameInBrowser.has(name) || name.startsWith('aria-')) {
      attributes[name] = props[name];
    } else if (name !== 'style' && props[name] !== undefined && !nativeOnly.has(name)) {
      throw new Error(`A plain element cannot honour "${name}". Use React Native's View or Text.`);
    }
  }
  return attributes;
}
