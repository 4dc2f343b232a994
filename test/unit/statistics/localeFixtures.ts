import { createFormatter } from "@/lib/i18n/createFormatter";
import { createI18n } from "@/lib/i18n/createI18n";

export const { t } = createI18n("en-GB");

export const formatter = createFormatter(t, "GB", "2026-06-10");
