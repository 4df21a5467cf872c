import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';

/** Captures the slash of a closing tag, the name and the attributes. A quoted value can hold ">". */
const TAG = /<(\/?)([a-z][\w:-]*)(?![\w:-])((?:"[^"]*"|'[^']*'|[^"'<>])*)>/gi;
/** Captures the name, then the value in double, single or no quotes. */
const ATTRIBUTE = /([^\s=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S*)))?/g;

/** Removes the tags and decodes the character references. */
export function readHtmlText(html: string): string {
  return decodeHTML(html.replace(TAG, '')).trim();
}

function readContentAttribute(attributes: string): string | undefined {
  for (const [, name, doubleQuoted, singleQuoted, unquoted] of attributes.matchAll(ATTRIBUTE)) {
    if (name.toLowerCase() !== 'content') continue;
    return decodeHTMLAttribute(doubleQuoted ?? singleQuoted ?? unquoted ?? '');
  }
  return undefined;
}

/** Returns undefined when the element that starts `html` has no closing tag. */
function readElementText(html: string, elementName: string): string | undefined {
  let depth = 0;
  for (const tag of html.matchAll(TAG)) {
    const [, slash, name] = tag;
    if (name.toLowerCase() === elementName.toLowerCase()) depth += slash === '' ? 1 : -1;
    if (depth === 0) return readHtmlText(html.slice(0, tag.index));
  }
  return undefined;
}

/** Returns the `content` attribute, else the text, of the element that starts `html`. */
export function readElementValue(html: string): string | undefined {
  const [openingTag] = html.matchAll(TAG);
  if (openingTag === undefined) return undefined;
  const [, , name, attributes] = openingTag;
  return readContentAttribute(attributes) ?? readElementText(html, name);
}
