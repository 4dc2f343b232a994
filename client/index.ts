// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { openRepositories } from "@/database/openRepositories";
import { deviceAdapters } from "@/device/deviceAdapters";
import { excludeDocumentsFromBackup } from "@/device/files/excludeDocumentsFromBackup";
import { openSqlDriver } from "@/device/sqlite";
import type { RootServices } from "@/types/services";

const services: RootServices = {
  adapters: deviceAdapters,
  openRepositories: async () => openRepositories(await openSqlDriver()),
};

// A failure must not block access to the records; the next launch sets the attribute again.
excludeDocumentsFromBackup().catch((error: unknown) =>
  console.error("excludeDocumentsFromBackup failed", error),
);

registerRootComponent(() => createElement(App, { services }));
