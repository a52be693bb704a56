import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return escapeHtml(value);
}

/**
 * The template tag of all printed markup; the result's `source` is its HTML. Every value is escaped
 * unless it is itself a result of this tag. Arrays are joined; null, undefined and false are omitted.
 */
export function html(strings, ...values) {
  let source = strings[0];
  values.forEach((value, index) => {
    source += serializeValue(value) + strings[index + 1];
  });
  return new Markup(source);
}

/** The same tag for style sheets, under the name by which Prettier and editors recognise CSS. */
export const css = html;
