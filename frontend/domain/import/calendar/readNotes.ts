import { listProperties, type Component } from './components';

const NOTE_PROPERTIES = ['description', 'location', 'url', 'comment', 'contact', 'attach'];

/** Only known names, since plain text also has angle brackets: `Ann <a@example.com>`. */
const HTML_TAG = /<\/?(a|b|br|div|em|html-blob|i|li|ol|p|span|strong|u|ul)(?:\s[^<>]*)?\/?>/gi;
const HTML_LINK = /<a\s[^<>]*href="([^"]*)"[^<>]*>([^<]*)/gi;
const HTML_ENTITY = /&(#\d{1,4}|[a-z]+);/g;
const TEXT_BY_TAG: Record<string, string> = { br: '\n', div: '\n', p: '\n', li: '\n• ' };
const TEXT_BY_ENTITY = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ' }));

/** Google Calendar writes a formatted description as HTML. Text without a tag is returned unchanged. */
function toPlainText(text: string): string {
  if (text.search(HTML_TAG) < 0) return text;
  return text
    .replace(HTML_LINK, (_, url: string, label: string) => (label && label !== url ? `${label} (${url})` : url))
    .replace(HTML_TAG, (tag, name: string) => (tag.startsWith('</') ? '' : (TEXT_BY_TAG[name.toLowerCase()] ?? '')))
    .replace(HTML_ENTITY, (entity, name: string) =>
      name.startsWith('#') ? String.fromCharCode(Number(name.slice(1))) : (TEXT_BY_ENTITY.get(name) ?? entity),
    );
}

/** Lists the paragraphs that `component` gives to the notes. An attachment counts only as a web link. */
export function readNotes(component: Component): string[] {
  return NOTE_PROPERTIES.flatMap((name) => listProperties(component, name))
    .filter(([name, , , value]) => name !== 'attach' || /^https?:/.test(String(value)))
    .map(([, , , value]) => toPlainText(String(value ?? '')).trim())
    .filter(Boolean);
}
