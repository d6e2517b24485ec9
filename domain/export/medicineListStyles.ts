import { colorSchemes } from '@/constants/colors';

export const PAGE_MARGIN_POINTS = 42;

const { navy, text, textSecondary, fill, tones } = colorSchemes.light;

/** Borders and weights repeat what the tints say, since the list is often printed in gray. */
export const MEDICINE_LIST_STYLES = `
@page {
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages); color: ${textSecondary};
    font: 8pt Roboto, sans-serif;
  }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0; color: ${text}; font: 10.5pt/1.35 -apple-system, Roboto, Helvetica, sans-serif;
  overflow-wrap: break-word; -webkit-text-size-adjust: 100%;
}
p { margin: 0; }
header { padding-bottom: 10pt; border-bottom: 2pt solid ${navy}; }
h1 { margin: 2pt 0; color: ${navy}; font-size: 24pt; line-height: 1.15; }
h2 { margin: 18pt 0 5pt; color: ${navy}; font-size: 13pt; page-break-after: avoid; }
.caption, thead th {
  color: ${textSecondary}; font-size: 8pt; font-weight: 600; letter-spacing: 0.05em;
  text-transform: uppercase;
}
.detail { color: ${textSecondary}; font-size: 9pt; font-weight: 400; }
.user-text { white-space: pre-line; }
.allergies {
  margin-top: 12pt; padding: 8pt 12pt; border-left: 4pt solid ${tones.neutral.border};
  background: ${tones.neutral.tint}; font-size: 12pt; page-break-inside: avoid;
}
.allergies.recorded {
  border-color: ${tones.danger.text}; background: ${tones.danger.tint};
  color: ${tones.danger.text}; font-weight: 600;
}
.allergies.recorded .caption { color: inherit; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
tbody, .no-page-break { page-break-inside: avoid; }
tbody { border-bottom: 0.75pt solid ${tones.neutral.border}; }
th, td { padding: 6pt 10pt 6pt 0; text-align: left; vertical-align: top; }
thead th { padding-bottom: 4pt; border-bottom: 1pt solid ${navy}; vertical-align: bottom; }
tbody th { font-weight: 600; }
.note { padding-top: 0; }
.doses { margin-top: 6pt; font-size: 9pt; }
.doses th, .doses td { padding: 4pt 0; text-align: center; vertical-align: middle; }
.doses td { font-size: 8pt; }
.doses thead th { letter-spacing: 0; text-transform: none; vertical-align: bottom; }
.doses th:first-child { width: 23%; padding-right: 6pt; text-align: left; }
.doses .total { width: 8%; background: ${fill}; font-weight: 600; }
.doses .incomplete {
  background: ${tones.warning.tint}; color: ${tones.warning.text}; font-weight: 700;
  text-decoration: underline;
}
footer { margin-top: 18pt; page-break-inside: avoid; }
`;
