import type { ContactsAdapter } from "./contacts";
import type {
  ArchiveAdapter,
  DatabaseFileAdapter,
  FilePickerAdapter,
  FileSystemAdapter,
} from "./files";
import type { MediaLibraryAdapter, MediaProcessingAdapter } from "./media";
import type { NotificationsAdapter } from "./notifications";
import type { PermissionsAdapter } from "./permissions";
import type { MailAdapter, PrintAdapter, SharingAdapter } from "./sharing";
import type {
  AuthenticationAdapter,
  BackButtonAdapter,
  HapticFeedbackAdapter,
  KeyValueAdapter,
  LifecycleAdapter,
  LocaleAdapter,
  QuickActionsAdapter,
  ScreenAdapter,
  ScreenReaderAdapter,
} from "./system";
import type { NativeViews } from "./views";

export interface Adapters {
  archive: ArchiveAdapter;
  authentication: AuthenticationAdapter;
  backButton: BackButtonAdapter;
  contacts: ContactsAdapter;
  databaseFile: DatabaseFileAdapter;
  filePicker: FilePickerAdapter;
  fileSystem: FileSystemAdapter;
  haptics: HapticFeedbackAdapter;
  keyValue: KeyValueAdapter;
  lifecycle: LifecycleAdapter;
  locale: LocaleAdapter;
  mail: MailAdapter;
  mediaLibrary: MediaLibraryAdapter;
  mediaProcessing: MediaProcessingAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  print: PrintAdapter;
  quickActions: QuickActionsAdapter;
  screen: ScreenAdapter;
  screenReader: ScreenReaderAdapter;
  sharing: SharingAdapter;
  views: NativeViews;
}
