const entities = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(sourceOf).join('');
  }
  return value || value === 0 ? String(value).replace(/[&<>"']/g, (character) => entities[character]) : '';
}

/**
 * A template tag for HTML and SVG, whose result has its text in `source`. Every value is escaped unless it is markup
 * itself, so users' text stays text. Lists are joined, and absent values are left out.
 */
export const markup = (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));
