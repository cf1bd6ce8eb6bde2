import { markup } from './html.js';

// Mail clients drop most of a style sheet, so the light look is inline and laid out in tables.
const FONT = `font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const INK = { strong: '#0D1A27', muted: '#4A6680', link: '#005EB0' };
const BRAND = '#0072CE';
const GROUND = '#F4F9FF';
const RULE = '1px solid #DCE8F5';
const TONES = {
  brand: { ink: '#005EB0', tint: '#E6F1FA', darkInk: '#8CC4FF' },
  bad: { ink: '#B3261E', tint: '#F7E9E9', darkInk: '#FFB4AB' },
  good: { ink: '#0A6E47', tint: '#E7F1ED', darkInk: '#7ADBAE' },
  warn: { ink: '#855400', tint: '#F3EEE6', darkInk: '#F5C56B' },
};
const TABLE = markup`role="presentation" cellpadding="0" cellspacing="0" border="0"`;

const styleSheet = (badge) => markup`<style>
@media (max-width:480px){.card{padding:24px 20px !important}.action{width:100% !important}}
@media (prefers-color-scheme:dark){
.ground{background:#0B1520 !important}.card{background:#142232 !important}
.card,.ruled{border-color:#263A50 !important}
.strong{color:#EEF5FC !important}.muted{color:#A3B8CC !important}.link{color:#8CC4FF !important}
.badge{background:#263A50 !important;color:${TONES[badge?.tone ?? 'brand'].darkInk} !important}}
</style>`;

const masthead = (organizationName) => markup`<table ${TABLE} width="100%"><tr>
<td class="link" style="padding:0 4px 16px;font-size:20px;font-weight:800;letter-spacing:-0.4px;white-space:nowrap;color:${INK.link}">Picket</td>
<td class="muted" align="right" style="padding:0 4px 16px 16px;font-size:14px;color:${INK.muted}">${organizationName}</td>
</tr></table>`;

const badgeBlock = ({ label, tone }) =>
  markup`<p style="margin:0 0 14px"><span class="badge" style="display:inline-block;padding:5px 12px;border-radius:999px;font-size:13px;font-weight:700;background:${TONES[tone].tint};color:${TONES[tone].ink}">${label}</span></p>`;

const introBlock = (intro) =>
  markup`<p class="muted" style="margin:10px 0 0;font-size:16px;line-height:24px;color:${INK.muted}">${intro}</p>`;

const codeBlock = (code) =>
  markup`<p class="ground strong" style="margin:24px 0 0;padding:20px 8px;border-radius:12px;background:${GROUND};text-align:center;font-family:ui-monospace,Menlo,Consolas,monospace;font-size:28px;font-weight:700;letter-spacing:4px;color:${INK.strong}">${code}</p>`;

const link = (label, href) => markup`<a class="link" href="${href}" style="color:${INK.link}">${label}</a>`;

const smallPrint = (text) =>
  text && markup`<div class="muted" style="font-size:13px;font-weight:400;color:${INK.muted}">${text}</div>`;

const factRow = ({ label, value, href, note }) => markup`<tr>
<td class="ruled strong" style="padding:12px 0;border-top:${RULE};font-size:16px;font-weight:600;color:${INK.strong}">${smallPrint(note ? `${label}, ${note}` : label)}${href ? link(value, href) : value}</td>
</tr>`;

const itemRow = ({ title, detail, link: target }) => markup`<tr valign="top">
<td class="ruled strong" style="padding:10px 0;border-top:${RULE};font-weight:600;color:${INK.strong}">${title}${smallPrint(detail)}</td>
<td class="ruled" align="right" style="padding:10px 0 10px 12px;border-top:${RULE};white-space:nowrap">${target && link(target.label, target.href)}</td>
</tr>`;

const rows = (content, gap) =>
  markup`<table ${TABLE} width="100%" style="margin-top:${gap}px;font-size:15px;line-height:21px">${content}</table>`;

const actionBlock = ({ label, href }) => markup`<table ${TABLE} class="action" style="margin-top:20px"><tr>
<td align="center" bgcolor="${BRAND}" style="border-radius:12px;mso-padding-alt:14px 28px"><a href="${href}" style="display:block;padding:14px 28px;font-size:16px;line-height:20px;font-weight:700;color:#FFFFFF;text-decoration:none">${label}</a></td>
</tr></table>`;

const listBlock = ({ caption, items }) =>
  markup`<h2 class="muted" style="margin:32px 0 0;font-size:12px;letter-spacing:0.8px;text-transform:uppercase;color:${INK.muted}">${caption}</h2>${rows(items.map(itemRow), 8)}`;

/** One card under the wordmark: the look of every mail, and of the page that opens the app. */
export function renderPage(content) {
  const { title, preview, organizationName, badge, heading, intro, code, facts, action, list, footer } =
    content;
  return String(markup`<!doctype html>
<html lang="en"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no,date=no,address=no">
<title>${title}</title>
${styleSheet(badge)}
</head><body class="ground" style="margin:0;background:${GROUND}">
${preview && markup`<div style="display:none;max-height:0;overflow:hidden">${preview}</div>`}
<table ${TABLE} class="ground" width="100%" style="background:${GROUND}"><tr><td align="center" style="padding:28px 12px">
<table ${TABLE} width="100%" style="max-width:560px;table-layout:fixed;word-break:break-word;${FONT}">
<tr><td>${masthead(organizationName)}</td></tr>
<tr><td class="card" style="padding:32px;border:${RULE};border-radius:20px;background:#FFFFFF">
${badge && badgeBlock(badge)}
<h1 class="strong" style="margin:0;font-size:24px;line-height:30px;letter-spacing:-0.3px;color:${INK.strong}">${heading}</h1>
${intro && introBlock(intro)}
${code && codeBlock(code)}
${facts && rows(facts.map(factRow), 24)}
${action && actionBlock(action)}
${list && listBlock(list)}
</td></tr>
<tr><td class="muted" align="center" style="padding:20px 16px 0;font-size:13px;line-height:19px;color:${INK.muted}">${footer}</td></tr>
</table></td></tr></table>
</body></html>`);
}
