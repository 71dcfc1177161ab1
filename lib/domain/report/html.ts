/** Markup that is safe to put in a page. Only `markup` makes it. */
export interface Html {
  readonly source: string;
}

export type Content = Html | string | number | false | null | undefined | Content[];

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content === 'object') return content?.source ?? '';
  if (content === false || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value that is not itself `Html`, so no note or name can become markup. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { source: parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part) };
}
