import { openRepositories } from "@/database/openRepositories";
import { keyValueAdapter } from "@/device/keyValue";
import { localeAdapter } from "@/device/locale";
import { VideoPlayer } from "@/device/VideoPlayer";
import type { RootServices } from "@/types/services";

import { archive } from "./adapters/archive";
import { authentication } from "./adapters/authentication";
import { backButton } from "./adapters/backButton";
import { contacts } from "./adapters/contacts";
import { databaseFile, openSimulatedDriver } from "./adapters/database";
import { filePicker } from "./adapters/filePicker";
import { fileSystem } from "./adapters/fileSystem";
import { mediaLibrary } from "./adapters/mediaLibrary";
import { mediaProcessing } from "./adapters/mediaProcessing";
import { notifications } from "./adapters/notifications";
import { permissions } from "./adapters/permissions";
import { mail, print, sharing } from "./adapters/sharing";
import { haptics, lifecycle, quickActions, screen, screenReader } from "./adapters/system";
import { Camera } from "./views/Camera";
import { DateTimePicker } from "./views/DateTimePicker";

export const previewServices: RootServices = {
  adapters: {
    archive,
    authentication,
    backButton,
    contacts,
    databaseFile,
    filePicker,
    fileSystem,
    haptics,
    keyValue: keyValueAdapter,
    lifecycle,
    locale: localeAdapter,
    mail,
    mediaLibrary,
    mediaProcessing,
    notifications,
    permissions,
    print,
    quickActions,
    screen,
    screenReader,
    sharing,
    views: { Camera, DateTimePicker, VideoPlayer },
  },
  openRepositories: () =>
    openSimulatedDriver()
      .then(openRepositories)
      .finally(() => {
        // Browser tests wait for this attribute.
        document.body.dataset.startup = "complete";
      }),
};
