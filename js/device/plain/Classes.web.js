import {cssOf} from './Css.web';

const {sheet} = document.head.appendChild(document.createElement('style'));
const classesByCss = new Map();

function classOfCss(css) {
  if (!classesByCss.has(css)) {
    const place = classesByCss.size;
    sheet.insertRule(`.s${place}{${css}}`, place);
    classesByCss.set(css, `s${place}`);
  }
  return classesByCss.get(css);
}

const listEndingIn = (part, before) => ({part, before, longer: null, className: null});

// Every list of styles seen so far, as a tree keyed by the style objects.
const emptyList = listEndingIn(null, null);

function extended(list, style) {
  if (!style) {
    return list;
  }
  if (Array.isArray(style)) {
    return style.reduce(extended, list);
  }
  list.longer ??= new WeakMap();
  return list.longer.get(style) ?? list.longer.set(style, listEndingIn(style, list)).get(style);
}

const flattened = ({part, before}) => (before ? Object.assign(flattened(before), part) : {});

/** The one CSS class for a `style` prop. Each look adds a rule to the page, so a value that glides needs a View. */
export function classOf(style) {
  const list = extended(emptyList, style);
  return (list.className ??= classOfCss(cssOf(flattened(list))));
}
