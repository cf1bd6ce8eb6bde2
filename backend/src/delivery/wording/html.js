import escapeHtml from 'escape-html';

class Markup extends String {}

function render(value) {
  if (value instanceof Markup) return value;
  if (Array.isArray(value)) return value.map(render).join('');
  return value == null || value === false ? '' : escapeHtml(value);
}

/** A template in which every value is escaped, unless this tag made it. */
export function markup(strings, ...values) {
  return new Markup(strings.reduce((text, next, index) => `${text}${render(values[index - 1])}${next}`));
}
