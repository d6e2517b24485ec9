/** Markup that is safe to insert. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every inserted string. `null` and `false` insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + toMarkup(values[index] ?? null));
  return { markup: parts.join('') };
}
