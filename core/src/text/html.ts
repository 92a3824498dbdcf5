import {escape} from 'html-escaper';

/** Markup that is safe to place in a page as it is. */
export class Html {
  readonly markup: string;

  constructor(trustedMarkup: string) {
    this.markup = trustedMarkup;
  }
}

export type Content = Html | string | number | null | undefined | false | readonly Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (typeof content === 'string' || typeof content === 'number') return escape(String(content));
  return content ? content.map(render).join('') : '';
}

/** A template in which every value is text, unless it is itself `Html`. */
export const markup = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(parts.map((part, index) => part + render(values[index])).join(''));
