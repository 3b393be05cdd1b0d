/** Markup that is safe to insert into a document. Only `html` creates it from text. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}

/** Returns `text` as a CSS string literal that cannot close the string or its `<style>` element. */
export function quoteCssString(text: string): string {
  const escapedText = text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return `"${escapedText}"`;
}
