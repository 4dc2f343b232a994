import type { Adapters } from "@/types/adapters";

import { authenticationAdapter } from "./authentication";
import { backButtonAdapter } from "./backButton";
import { contactsAdapter } from "./contacts";
import { DateTimePicker } from "./DateTimePicker";
import { archiveAdapter } from "./files/archive";
import { databaseFileAdapter } from "./files/databaseFile";
import { filePickerAdapter } from "./files/filePicker";
import { fileSystemAdapter } from "./files/fileSystem";
import { hapticsAdapter } from "./haptics";
import { keyValueAdapter } from "./keyValue";
import { loadCameraView, loadVideoPlayerView } from "./lazyModules";
import { lifecycleAdapter } from "./lifecycle";
import { localeAdapter } from "./locale";
import { mailAdapter } from "./mail";
import { mediaLibraryAdapter } from "./mediaLibrary";
import { mediaProcessingAdapter } from "./mediaProcessing";
import { notificationsAdapter } from "./notifications";
import { permissionsAdapter } from "./permissions";
import { printAdapter } from "./print";
import { quickActionsAdapter } from "./quickActions";
import { screenAdapter } from "./screen";
import { screenReaderAdapter } from "./screenReader";
import { sharingAdapter } from "./sharing";

export const deviceAdapters: Adapters = {
  archive: archiveAdapter,
  authentication: authenticationAdapter,
  backButton: backButtonAdapter,
  contacts: contactsAdapter,
  databaseFile: databaseFileAdapter,
  filePicker: filePickerAdapter,
  fileSystem: fileSystemAdapter,
  haptics: hapticsAdapter,
  keyValue: keyValueAdapter,
  lifecycle: lifecycleAdapter,
  locale: localeAdapter,
  mail: mailAdapter,
  mediaLibrary: mediaLibraryAdapter,
  mediaProcessing: mediaProcessingAdapter,
  notifications: notificationsAdapter,
  permissions: permissionsAdapter,
  print: printAdapter,
  quickActions: quickActionsAdapter,
  screen: screenAdapter,
  screenReader: screenReaderAdapter,
  sharing: sharingAdapter,
  views: {
    get Camera() {
      return loadCameraView().Camera;
    },
    get VideoPlayer() {
      return loadVideoPlayerView().VideoPlayer;
    },
    DateTimePicker,
  },
};
