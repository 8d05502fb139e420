import escape from 'lodash/escape';

/** Markup whose text is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return value === false ? '' : escape(String(value));
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? '')).join(''),
  };
}
