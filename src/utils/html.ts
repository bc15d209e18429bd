/** Markup that is safe to embed. Only `html` creates it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

type HtmlValue = string | number | Html | readonly Html[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, except other `html` templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    values.reduce<string>(
      (markup, value, index) => markup + renderValue(value) + strings[index + 1],
      strings[0] ?? '',
    ),
  );
}
