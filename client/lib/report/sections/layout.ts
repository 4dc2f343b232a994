import type { Severity } from "@/types/entities";

import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

/** A CSS or SVG length relative to the container. */
export function toPercentLength(fraction: number): string {
  return `${(fraction * 100).toFixed(3)}%`;
}

export function renderSectionTitle(
  { individual, dateRange, formatter }: ReportContext,
  title: string,
): Html {
  return html`<div class="section-title row">
    <h2>${title}</h2>
    <p class="caption trailing truncated"><b>${individual.name}</b></p>
    <p class="caption fixed">${formatter.formatDateRange(dateRange)}</p>
  </div>`;
}

/** The title shares a container with the first block, so that no page ends between them. */
export function renderSection(
  context: ReportContext,
  title: string,
  [firstBlock, ...otherBlocks]: HtmlValue[],
): Html {
  return html`<section>
    <div class="unbroken">${renderSectionTitle(context, title)}${firstBlock}</div>
    ${otherBlocks}
  </section>`;
}

export function renderBlock(title: string, caption: HtmlValue, content: HtmlValue): Html {
  return html`<div class="block">
    <div class="block-title row">
      <h3 class="fixed">${title}</h3>
      <p class="caption trailing truncated">${caption}</p>
    </div>
    ${content}
  </div>`;
}

/** Two blocks per row. */
export function renderColumns(blocks: HtmlValue[]): Html[] {
  return Array.from(
    { length: Math.ceil(blocks.length / 2) },
    (_, index) => html`<div class="columns">${blocks.slice(2 * index, 2 * index + 2)}</div>`,
  );
}

/** Omits empty values. */
export function renderParagraphs(texts: HtmlValue[]): Html[] {
  return texts.filter(Boolean).map((text) => html`<p>${text}</p>`);
}

export function renderSeverityBadge(severity: Severity): Html {
  return html`<b class="badge severity-${severity}">${severity}</b>`;
}

export function renderSeverityLabel({ t }: ReportContext, severity: Severity): Html {
  return html`${renderSeverityBadge(severity)} ${t(`severity.names.level${severity}`)}`;
}

/** A horizontal bar that `segments` divide; nothing for a `fraction` of 0. */
export function renderBar(
  fraction: number,
  segments: HtmlValue = html`<div class="mark"></div>`,
): HtmlValue {
  const width = toPercentLength(fraction);
  return fraction > 0 && html`<div class="bar" style="width: ${width}">${segments}</div>`;
}

/** `headers` and each of `rows` hold the cells of one row. The headers set the column widths. */
export function renderTable(headers: HtmlValue, rows: HtmlValue[], className = ""): Html {
  const renderRow = (cells: HtmlValue): Html =>
    html`<tr>
      ${cells}
    </tr>`;
  return html`<table class="grid ${className}">
    <thead>
      ${renderRow(headers)}
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
