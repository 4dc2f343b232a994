import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DateRangeSelection, LocalDate } from "./dates";
import type { CategoryKind, MediaOwner } from "./entities";
import type { HelpPageId } from "./help";
import type { IncidentFilter } from "./incidentQuery";
import type { MediaFilter } from "./repositories/media";

export type IndividualTabParams = {
  Calendar: { date?: LocalDate } | undefined;
  Table: undefined;
  DailyLog: { date?: LocalDate } | undefined;
  Notes: undefined;
  Media: undefined;
  Stats: { rangeSelection?: DateRangeSelection } | undefined;
};

export type AppStackParams = {
  Home: undefined;
  IndividualEditor:
    | {
        individualId?: string;
        contact?: { id: string; name: string; photoUri: string | null };
        /** Set by `ProfilePhotoCapture`. Relative to the document directory. */
        capturedPhotoUri?: string;
      }
    | undefined;
  IndividualDeletion: { individualId: string };
  ContactImport: undefined;
  SeverityDescriptions: { individualId: string };
  Individual: { individualId: string } & Partial<NavigatorScreenParams<IndividualTabParams>>;

  IncidentEditor: {
    individualId: string;
    /** Saved incident to edit. */
    incidentId?: string;
    /** Draft to resume without asking. */
    draftId?: string;
    /** Saved incident whose categories prefill a new one. */
    templateIncidentId?: string;
    /** Start date of a new incident; defaults to today. */
    date?: LocalDate;
  };
  IncidentList: { title: string; filter: IncidentFilter };
  NoteEditor: { individualId: string; noteId?: string; draftId?: string };

  Capture: { owner: MediaOwner };
  ProfilePhotoCapture: undefined;
  MediaViewer: { filter: MediaFilter; mediaId: string };

  FactorDetail: { individualId: string; factor: "gluten" | "casein" | "sleep" };
  Interventions: { individualId: string };
  InterventionEditor: { individualId: string; interventionId?: string };
  Report: { individualId: string; rangeSelection?: DateRangeSelection };

  Export: { individualId?: string } | undefined;
  CsvImport: undefined;
  Backup: undefined;
  CaregiverExchange: { individualId: string };
  Restore: undefined;

  Settings: undefined;
  Region: undefined;
  AppLock: undefined;
  Categories: undefined;
  CategoryList: { kind: CategoryKind };
  Help: undefined;
  HelpPage: {
    pageId: HelpPageId;
    /** Section to scroll to. */
    sectionIndex?: number;
  };
};

export type StackScreenProps<Name extends keyof AppStackParams> = NativeStackScreenProps<
  AppStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof IndividualTabParams> = CompositeScreenProps<
  BottomTabScreenProps<IndividualTabParams, Name>,
  StackScreenProps<"Individual">
>;

declare global {
  namespace ReactNavigation {
    // Declaration merging types useNavigation() without a type argument.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppStackParams {}
  }
}
