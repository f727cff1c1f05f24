const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup from `buildHtml`. Any plain string is text, and is escaped when interpolated. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | null | readonly Html[];

function serializeValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'markup' in value ? value.markup : value.map(({ markup }) => markup).join('');
}

/** A template tag that escapes every interpolated string. `null` produces nothing. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return { markup: parts.join('') };
}
