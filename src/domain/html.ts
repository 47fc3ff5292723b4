/** Markup that is safe to insert into a document. Only the `html` tag creates it. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every inserted string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + toMarkup(values[index] ?? ''));
  return { markup: parts.join('') };
}
