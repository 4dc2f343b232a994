import { differenceInYears } from "date-fns/differenceInYears";

import { LOGO_BACK_WAVE_PATH, LOGO_FRONT_WAVE_PATH, LOGO_SIZE, LOGO_SUN } from "@/constants/logo";
import { LIGHT_THEME } from "@/constants/theme";
import { toDeviceDate } from "@/lib/dates/localDate";

import { html, type Html } from "../html";
import type { ReportContext } from "../types";

const MAX_LARGE_NAME_LENGTH = 22;

function renderLogo(): Html {
  const { colors } = LIGHT_THEME;
  const { cx, cy, r } = LOGO_SUN;
  return html`<svg class="fixed" width="44" height="44" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    <rect width="100%" height="100%" fill="${colors.primaryContainer}" />
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${colors.illustrationSun}" />
    <path d="${LOGO_BACK_WAVE_PATH}" fill="${colors.illustrationWave}" />
    <path d="${LOGO_FRONT_WAVE_PATH}" fill="${colors.illustrationForeground}" />
  </svg>`;
}

export function renderHeader({ t, formatter, individual, dateRange, today }: ReportContext): Html {
  const { name, birthDate } = individual;
  const subtitle = birthDate
    ? t("report.header.titleWithBirthDate", {
        date: formatter.formatDate(birthDate),
        age: differenceInYears(toDeviceDate(today), toDeviceDate(birthDate)),
      })
    : t("report.header.title");
  return html`<header>
    ${renderLogo()}
    <div class="subject">
      <h1 class="${name.length > MAX_LARGE_NAME_LENGTH ? "long" : "truncated"}">${name}</h1>
      <p>${subtitle}</p>
    </div>
    <div class="period fixed">
      <h3>${formatter.formatDateRange(dateRange)}</h3>
      <p class="caption">${t("report.header.createdOn", { date: formatter.formatDate(today) })}</p>
    </div>
  </header>`;
}
