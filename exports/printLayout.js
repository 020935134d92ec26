import { getLanguage, t } from "../i18n";
import { colors } from "../theme/colors";
import { formatDateWithYear } from "../utils/dateText";
import { NO_VALUE } from "../utils/text";
import { html } from "./html";

// The system's fonts are used: Android and iOS both shape Devanagari in a printed page.
// prettier-ignore
const renderStyle = (isLandscape) => html`<style>
  @page { size: A4 ${isLandscape ? "landscape" : "portrait"}; margin: 12mm; }
  @page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 9pt/1.45 "Noto Sans", "Noto Sans Devanagari", sans-serif; }
  header { margin-bottom: 8pt; padding-bottom: 6pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { margin: 0 0 4pt; color: ${colors.primary}; font-size: 17pt; }
  h2 { margin: 10pt 0 4pt; font-size: 11pt; break-after: avoid; }
  p { margin: 4pt 0; overflow-wrap: anywhere; }
  dl { display: flex; flex-wrap: wrap; margin: 0; }
  dl div { margin: 0 18pt 2pt 0; }
  dt { color: ${colors.secondaryText}; font-size: 8pt; }
  dd { margin: 0; font-weight: bold; overflow-wrap: anywhere; }
  table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr, figure, .columns table, footer { break-inside: avoid; }
  th, td { padding: 2pt 5pt; border: 0.5pt solid ${colors.inputBorder}; text-align: center; }
  th { background: ${colors.primaryTint}; }
  th:first-child, td:first-child { text-align: left; }
  td:first-child { min-width: 66pt; overflow-wrap: anywhere; }
  .areas th:first-child { width: 26%; }
  .measurements td { white-space: nowrap; }
  figure { margin: 0; }
  figure h2 { margin: 4pt 0 0; }
  footer { break-before: avoid; }
  .columns { display: flex; flex-wrap: wrap; align-items: flex-start; justify-content: space-between; }
  .columns > * { width: 49%; }
  .columns th + th { width: 26%; }
  .grid { table-layout: fixed; font-size: 7.5pt; line-height: 1.3; }
  .grid th, .grid td { padding: 0.8pt 1pt; }
  .grid th:first-child { width: 15%; }
  .grid th:last-child { width: 4%; }
  .note { color: ${colors.secondaryText}; font-size: 8pt; }
  .legend span { margin-right: 10pt; }
  .preformatted { white-space: pre-wrap; }
  .severe { color: ${colors.severe}; font-weight: bold; }
  .signatures { display: flex; justify-content: space-between; margin: 26pt 0 4pt; }
  .signatures div { width: 42%; padding-top: 2pt; border-top: 0.5pt solid ${colors.text}; }
</style>`;

/** A table whose `headings` repeat on each page. A null cell shows a dash. */
export function renderTable(headings, rows, className = "") {
  // prettier-ignore
  return html`<table class="${className}">
    <thead><tr>${headings.map((heading) => html`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => html`<tr>${cells.map((cell) => html`<td>${cell ?? NO_VALUE}</td>`)}</tr>`)}</tbody>
  </table>`;
}

export function emphasizeIf(isSevere, text) {
  return isSevere ? html`<span class="severe">${text}</span>` : text;
}

/**
 * Returns `{ html, isLandscape }` for an A4 document. `details` are `[label, value]` pairs under the title, of which
 * those without a value are left out; each of `signerRoles` gets a line to sign on.
 */
export function buildPrintDocument({ title, details, body, signerRoles = [], today, isLandscape = false }) {
  const renderDetail = ([label, value]) =>
    Boolean(value) &&
    html`<div>
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  const renderSignature = (role) => html`<div>${t("exports.signature", { role: t(`enums.role.${role}`) })}</div>`;
  // prettier-ignore
  const page = html`<!doctype html>
    <html lang="${getLanguage()}">
      <head><meta charset="utf-8" /><title>${title}</title>${renderStyle(isLandscape)}</head>
      <body>
        <header><h1>${title}</h1><dl>${details.map(renderDetail)}</dl></header>
        ${body}
        <footer>
          ${signerRoles.length > 0 && html`<div class="signatures">${signerRoles.map(renderSignature)}</div>`}
          <p class="note">${t("exports.madeOn", { date: formatDateWithYear(today) })}</p>
        </footer>
      </body>
    </html>`;
  return { html: page.source, isLandscape };
}
