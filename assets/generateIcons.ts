import { chromium } from "@playwright/test";
import path from "node:path";

import { LOGO_BACK_WAVE_PATH, LOGO_FRONT_WAVE_PATH, LOGO_SIZE, LOGO_SUN } from "@/constants/logo";
import { DARK_THEME, LIGHT_THEME, type Theme } from "@/constants/theme";

import { getLaunchOptions } from "../dev/tooling/chromium";

interface Icon {
  fileName: string;
  sizePx: number;
  markup: string;
  /** Width of the logo as a fraction of the image. */
  logoScale: number;
}

const CENTER = LOGO_SIZE / 2;

function drawSun(fill: string): string {
  return `<circle cx="${LOGO_SUN.cx}" cy="${LOGO_SUN.cy}" r="${LOGO_SUN.r}" fill="${fill}"/>`;
}

function drawWaves({ colors }: Theme): string {
  return `<path d="${LOGO_BACK_WAVE_PATH}" fill="${colors.secondary}"/>
    <path d="${LOGO_FRONT_WAVE_PATH}" fill="${colors.illustrationForeground}"/>`;
}

function drawLogo(theme: Theme): string {
  return `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="${theme.colors.primaryContainer}"/>
    ${drawSun(theme.colors.illustrationSun)}${drawWaves(theme)}`;
}

function clipToCircle(markup: string): string {
  return `<clipPath id="circle"><circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}"/></clipPath>
    <g clip-path="url(#circle)">${markup}</g>`;
}

// Launchers reveal the margin during animations, so mirrored waves extend to the image's edges.
// The parts overlap slightly to hide antialiasing seams.
function drawAdaptiveForeground(): string {
  const { colors } = LIGHT_THEME;
  const waves = drawWaves(LIGHT_THEME);
  return `${drawSun(colors.illustrationSun)}
    <g transform="translate(0.5) scale(-1 1)">${waves}</g>
    <g transform="translate(${2 * LOGO_SIZE - 0.5}) scale(-1 1)">${waves}</g>${waves}
    <rect x="${-LOGO_SIZE}" y="${LOGO_SIZE - 1}" width="${3 * LOGO_SIZE}" height="${LOGO_SIZE}"
      fill="${colors.illustrationForeground}"/>`;
}

// Android uses only the alpha channel, so a transparent gap separates the waves.
function drawSilhouette(): string {
  return clipToCircle(`<mask id="silhouette">
      ${drawSun("white")}<path d="${LOGO_BACK_WAVE_PATH}" fill="white"/>
      <path d="${LOGO_FRONT_WAVE_PATH}" fill="white" stroke="black" stroke-width="9" paint-order="stroke"/>
      <circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}" fill="none" stroke="white" stroke-width="11"/>
    </mask>
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#silhouette)"/>`);
}

const lightBadge = clipToCircle(drawLogo(LIGHT_THEME));
const darkBadge = clipToCircle(drawLogo(DARK_THEME));

// An adaptive icon shows the central 72 of its 108 dp.
const ICONS: Icon[] = [
  { fileName: "icon.png", sizePx: 1024, markup: drawLogo(LIGHT_THEME), logoScale: 1 },
  {
    fileName: "adaptive-icon-foreground.png",
    sizePx: 1080,
    markup: drawAdaptiveForeground(),
    logoScale: 72 / 108,
  },
  {
    fileName: "adaptive-icon-monochrome.png",
    sizePx: 1080,
    markup: drawSilhouette(),
    logoScale: 48 / 108,
  },
  { fileName: "notification-icon.png", sizePx: 96, markup: drawSilhouette(), logoScale: 22 / 24 },
  { fileName: "favicon.png", sizePx: 64, markup: lightBadge, logoScale: 1 },
  { fileName: "splash-light.png", sizePx: 1024, markup: lightBadge, logoScale: 1 },
  { fileName: "splash-dark.png", sizePx: 1024, markup: darkBadge, logoScale: 1 },
];

function buildPage({ markup, logoScale }: Icon): string {
  const extent = LOGO_SIZE / logoScale;
  const origin = CENTER - extent / 2;
  return `<body style="margin:0">
    <svg style="display:block" viewBox="${origin} ${origin} ${extent} ${extent}">${markup}</svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildPage(icon));
      await page.screenshot({ path: path.join(__dirname, icon.fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
