import { toPercentLength } from "./layout";
import { html, type Html, type HtmlValue } from "../html";

// Vertical lengths are CSS pixels. Positions are fractions of the width, which varies with the paper.
export const TEXT_HEIGHT = 13;
export const NOT_LOGGED_SYMBOL = "×";

export function renderText(position: number, y: number, text: HtmlValue, className = ""): Html {
  return html`<text class="${className}" x="${toPercentLength(position)}" y="${y}">${text}</text>`;
}

export function renderAxisTitle(y: number, text: HtmlValue): Html {
  return html`<text class="axis-title" x="-6" y="${y}">${text}</text>`;
}

/** A rectangle centred on `position`. `width` is a fraction too. */
export function renderColumn(
  className: string,
  { position, width, y, height }: Record<"position" | "width" | "y" | "height", number>,
): Html {
  return html`<rect
    class="${className}"
    x="${toPercentLength(position - width / 2)}"
    y="${y}"
    width="${toPercentLength(width)}"
    height="${height}"
    rx="1.5"
  />`;
}

export function renderPhaseLine(position: number, top: number, bottom: number): Html {
  const x = toPercentLength(position);
  return html`<line class="phase-line" x1="${x}" x2="${x}" y1="${top}" y2="${bottom}" />`;
}

/** Without `className`, the entry explains `NOT_LOGGED_SYMBOL`. */
export function renderLegendEntry(label: string, className?: string): Html {
  const symbol = className
    ? renderColumn(className, { position: 0.5, width: 1, y: 0, height: 9 })
    : renderText(0.5, 8, NOT_LOGGED_SYMBOL);
  return html`<svg class="legend-symbol" width="9" height="9">${symbol}</svg> ${label}`;
}

export function renderPlot(height: number, layers: HtmlValue): Html {
  return html`<div class="plot"><svg width="100%" height="${height}">${layers}</svg></div>`;
}
