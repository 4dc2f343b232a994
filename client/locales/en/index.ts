import { appLock } from "./appLock";
import { backup } from "./backup";
import { calendar } from "./calendar";
import { categories } from "./categories";
import { categoryKinds } from "./categoryKinds";
import { common } from "./common";
import { comparisons } from "./comparisons";
import { contacts } from "./contacts";
import { csvExport } from "./csvExport";
import { csvImport } from "./csvImport";
import { dailyLog } from "./dailyLog";
import { dateRange } from "./dateRange";
import { errors } from "./errors";
import { help } from "./help";
import { home } from "./home";
import { incidentEditor } from "./incidentEditor";
import { individual } from "./individual";
import { individualEditor } from "./individualEditor";
import { interventions } from "./interventions";
import { media } from "./media";
import { notes } from "./notes";
import { permissions } from "./permissions";
import { quickLog } from "./quickLog";
import { reminder } from "./reminder";
import { report } from "./report";
import { restore } from "./restore";
import { settings } from "./settings";
import { severity } from "./severity";
import { startup } from "./startup";
import { stats } from "./stats";
import { table } from "./table";
import { validation } from "./validation";

/** Source strings, in British spelling. `applySpelling` derives the other regions' strings. */
export const translation = {
  appLock,
  backup,
  calendar,
  categories,
  categoryKinds,
  common,
  comparisons,
  contacts,
  csvExport,
  csvImport,
  dailyLog,
  dateRange,
  errors,
  help,
  home,
  incidentEditor,
  individual,
  individualEditor,
  interventions,
  media,
  notes,
  permissions,
  quickLog,
  reminder,
  report,
  restore,
  settings,
  severity,
  startup,
  stats,
  table,
  validation,
} as const;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}
