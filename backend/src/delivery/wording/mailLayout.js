import { oneLine } from './oneLine.js';
import { renderPage } from './pageLayout.js';

function renderText({ heading, intro, code, facts = [], action, list, footer }) {
  const present = (...parts) => parts.filter(Boolean);
  const paragraphs = [
    [heading],
    present(intro),
    present(code),
    facts.flatMap(({ label, value, note, href }) =>
      present(`${label}: ${present(value, note).join(', ')}`, href),
    ),
    present(action && `${action.label}: ${action.href}`),
    present(
      list && `${list.caption}:`,
      ...(list?.items ?? []).map(
        ({ title, detail, link }) => `- ${present(title, detail, link?.href).join(' · ')}`,
      ),
    ),
    present(footer),
  ];
  const written = paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map(oneLine).join('\n'));
  return `${written.join('\n\n')}\n`;
}

/**
 * Any of Picket's mails as `{ subject, text, html }`. Every value is plain text. Only `subject` and `heading` are
 * needed; the rest show in this order: `preview` (the inbox's second line), `organizationName`,
 * `badge: { label, tone }`, `heading`, `intro`, `code`, `facts: [{ label, value, href, note }]`,
 * `action: { label, href }`, `list: { caption, items: [{ title, detail, link: { label, href } }] }`, `footer`.
 */
export function renderMail({ subject, ...content }) {
  return {
    // A mail client would read a name that holds =?…?= as an encoded word, and show something else.
    subject: oneLine(subject).replaceAll('=?', '= ?'),
    text: renderText(content),
    html: renderPage({ title: subject, ...content }),
  };
}
