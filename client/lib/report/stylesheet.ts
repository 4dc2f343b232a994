import { SEVERITIES } from "@/constants/severities";
import { LIGHT_THEME } from "@/constants/theme";

import type { Html } from "./html";

const { colors, severityColors } = LIGHT_THEME;

// Android takes its margins from @page; the print adapter sets the same margins on iOS.
const BASE_RULES = `
@page { margin: 40pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 8.5pt/11pt "Helvetica Neue", Roboto, Arial, sans-serif; color: ${colors.onSurface}; word-wrap: break-word; }
h2 { font-size: 14pt; line-height: 18pt; color: ${colors.primary}; white-space: nowrap; }
h3 { font-size: 10pt; line-height: 13pt; color: ${colors.primary}; }
svg { display: block; overflow: visible; }
.caption { font-size: 7.5pt; line-height: 10pt; font-weight: normal; color: ${colors.onSurfaceVariant}; }
.truncated { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.wrapped { min-width: 0; }
.row { display: flex; align-items: baseline; }
.row > * + * { margin-left: 5pt; }
.fixed { flex: none; }
.row > .trailing { margin-left: auto; padding-left: 12pt; }
.columns { display: flex; justify-content: space-between; page-break-inside: avoid; }
.columns > * { width: 48%; }
.page-start { page-break-before: always; }
.unbroken, .block, .entry, tr { page-break-inside: avoid; }
section { margin-bottom: 20pt; }
body > section:last-child, #summary { margin-bottom: 0; }
.section-title { padding-bottom: 3pt; border-bottom: 1.5pt solid ${colors.primary}; }
.block { padding-top: 10pt; }
.block-title { margin-bottom: 3pt; padding-bottom: 2pt; border-bottom: 0.75pt solid ${colors.divider}; }
.entry { padding: 7pt 0; border-bottom: 0.75pt solid ${colors.divider}; }
.entry p + p { margin-top: 3pt; }
dl { padding-top: 4pt; }
dt { width: 78pt; font-weight: bold; }
.introduction { padding-top: 5pt; color: ${colors.onSurfaceVariant}; }
.empty { margin: 12pt 0 24pt; padding: 16pt; border-radius: 8pt; background: ${colors.surface}; text-align: center; }
`;

const SUMMARY_RULES = `
header { display: flex; align-items: center; }
header svg { margin-right: 9pt; border-radius: 50%; overflow: hidden; }
h1 { font-size: 20pt; line-height: 23pt; }
h1.long { font-size: 11pt; line-height: 12pt; }
.subject { flex: 1; min-width: 0; }
.period { margin-left: 12pt; text-align: right; }
.figures { display: flex; align-items: center; margin-top: 9pt; padding: 6pt 0; border-radius: 8pt; background: ${colors.surface}; }
.figures p { flex: auto; padding: 0 10pt; white-space: nowrap; }
.figures p + p { border-left: 0.75pt solid ${colors.divider}; }
.figures b { display: block; font-size: 15pt; line-height: 17pt; color: ${colors.primary}; }
.intervention { margin-bottom: 3pt; }
.intervention > p { margin-left: 17pt; }
footer { margin-top: 8pt; padding-left: 7pt; border-left: 2pt solid ${colors.secondary}; }
`;

const TABLE_RULES = `
table { width: 100%; border-spacing: 0; }
th, td { padding: 1.5pt 6pt 1.5pt 0; text-align: left; font-weight: normal; }
th:last-child, td:last-child { padding-right: 0; }
thead th { font-size: 7.5pt; color: ${colors.onSurfaceVariant}; }
.grid { table-layout: fixed; }
.numeric { text-align: right; white-space: nowrap; }
.count { width: 30pt; padding-right: 0; text-align: center; }
.share { width: 68pt; }
td.count { font-weight: bold; }
td.zero { font-weight: normal; color: ${colors.onSurfaceVariant}; }
.ranking th, .ranking td { padding-top: 0; padding-bottom: 0; height: 12.75pt; }
.ranking .truncated { min-width: 92pt; max-width: 152pt; }
.heat-map { border-spacing: 1.5pt; }
.heat-map td, .heat-map thead th { padding: 1.5pt 0; border-radius: 3pt; text-align: center; }
.heat-map td { font-weight: bold; }
.shade-0 { background: ${colors.surface}; }
.shade-1 { background: ${colors.primaryContainer}; }
.shade-2 { background: ${colors.secondary}; }
.shade-3 { background: ${colors.primary}; color: ${colors.onPrimary}; }
.incidents { font-size: 7.5pt; line-height: 9.75pt; }
.incidents th { padding: 4pt 6pt 3pt 0; font-weight: bold; }
.incidents td { padding-top: 3pt; padding-bottom: 3pt; border-top: 0.75pt solid ${colors.divider}; vertical-align: top; }
.start b { display: block; }
.incidents .note { page-break-before: avoid; }
.incidents .note td { padding-top: 0; border-top: 0; }
.note p { padding-left: 6pt; border-left: 1.5pt solid ${colors.secondary}; }
.breakable { page-break-inside: auto; }
`;

const CHART_RULES = `
.badge { display: inline-block; min-width: 12pt; padding: 0 2pt; border-radius: 6pt; font-size: 7.5pt; line-height: 11pt; text-align: center; }
.phase-number { border-radius: 2pt; background: ${colors.onSurface}; color: ${colors.background}; }
.bar { display: flex; min-width: 1pt; height: 7.5pt; }
.bar > * { flex: 1 1 0; min-width: 1pt; border-radius: 1.5pt; }
.bar > * + * { margin-left: 1.5pt; }
.plot { margin-left: 46pt; }
text { font-size: 7pt; fill: ${colors.onSurfaceVariant}; text-anchor: middle; }
text.compact { font-size: 6pt; }
text.axis-title { text-anchor: end; }
text.value { font-size: 7.5pt; font-weight: bold; fill: ${colors.onSurface}; stroke: ${colors.background}; stroke-width: 3px; paint-order: stroke; }
.gridline { stroke: ${colors.divider}; stroke-width: 0.6px; }
.baseline { stroke: ${colors.outline}; }
.mark { fill: ${colors.secondary}; background: ${colors.secondary}; }
.partial { fill: ${colors.primaryContainer}; stroke: ${colors.primary}; stroke-width: 0.6px; }
.phase-line { stroke: ${colors.onSurface}; stroke-dasharray: 4 3; }
.phase-marker rect { fill: ${colors.onSurface}; }
.phase-marker text { font-weight: bold; fill: ${colors.background}; }
.legend-symbol { display: inline-block; margin-left: 8pt; vertical-align: -1px; }
.regimen { padding-bottom: 3pt; }
.regimen svg { margin-top: 1pt; }
.regimen .dose { flex: none; max-width: 38%; }
.intake-none { fill: ${colors.background}; stroke: ${colors.outline}; stroke-width: 0.6px; }
.intake-some { fill: ${colors.secondary}; }
.intake-high { fill: ${colors.primary}; }
.track { fill: ${colors.surface}; }
.run { fill: ${colors.outline}; }
`;

const SEVERITY_RULES = SEVERITIES.map((severity) => {
  const { fill, text } = severityColors[severity];
  return `.severity-${severity} { background: ${fill}; color: ${text}; }`;
}).join("\n");

export const STYLESHEET: Html = {
  markup: `<style>${BASE_RULES}${SUMMARY_RULES}${TABLE_RULES}${CHART_RULES}${SEVERITY_RULES}</style>`,
};
