/** Markup that is safe to insert. Only the `html` template creates it. */
class Html {
  readonly markup: string

  constructor(markup: string) {
    this.markup = markup
  }
}
export type { Html }

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[]

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (value === false || value === null || value === undefined) return ''
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? character)
}

/** A template tag that escapes every interpolated string, so users' text is never markup. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''))
}
