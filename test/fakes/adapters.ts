import { createId } from "@/lib/createId";
import type { Adapters } from "@/types/adapters";
import type { LifecycleState } from "@/types/adapters/system";

import { createFakeArchive } from "./archive";
import { createFakeContacts } from "./contacts";
import { createEventSource } from "./eventSource";
import { createFakeFileSystem } from "./fileSystem";
import { createFakeNotifications } from "./notifications";
import { createFakePermissions } from "./permissions";

/** Every adapter except the native views. Pickers are mocks that cancel by default. */
export function createFakeAdapters() {
  const fileSystem = createFakeFileSystem();
  const keyValueItems = new Map<string, string>();
  const lifecycleEvents = createEventSource<LifecycleState>();
  const backPresses = createEventSource();
  const logActions = createEventSource();

  const copyToCache = (uri: string, fileExtension: string) =>
    fileSystem.writeFile(`file:///cache/${createId()}.${fileExtension}`, fileSystem.readFile(uri));

  return {
    archive: createFakeArchive(fileSystem),
    authentication: {
      isEnrolled: jest.fn().mockResolvedValue(true),
      authenticateUser: jest.fn().mockResolvedValue("success"),
    },
    backButton: {
      subscribeToPresses: backPresses.addListener,
      emitPress: () => [...backPresses.listeners].at(-1)?.(),
    },
    contacts: createFakeContacts(),
    databaseFile: {
      copyDatabaseFiles: jest.fn(async (directoryUri: string) => {
        fileSystem.writeFile(`${directoryUri}/ebbnote.db`, "database");
      }),
      quarantineDatabaseFiles: jest.fn().mockResolvedValue(undefined),
    },
    filePicker: {
      pickFile: jest.fn().mockResolvedValue(null),
      pickDirectory: jest.fn().mockResolvedValue(null),
    },
    fileSystem,
    haptics: { playEffect: jest.fn() },
    keyValue: {
      getItem: async (key) => keyValueItems.get(key) ?? null,
      setItem: async (key, value) => void keyValueItems.set(key, value),
    },
    lifecycle: {
      subscribeToState: lifecycleEvents.addListener,
      emitState: lifecycleEvents.emitEvent,
    },
    locale: { getRegionCode: jest.fn().mockReturnValue("GB") },
    mail: {
      isAvailable: jest.fn().mockResolvedValue(true),
      composeMail: jest.fn().mockResolvedValue(undefined),
    },
    mediaLibrary: {
      pickMedia: jest.fn().mockResolvedValue([]),
      consumePendingSelection: jest.fn().mockResolvedValue([]),
      saveToLibrary: jest.fn().mockResolvedValue(undefined),
    },
    mediaProcessing: {
      resizeImage: jest.fn(async (uri: string) => copyToCache(uri, "jpg")),
      extractVideoFrame: jest.fn(async (uri: string) => copyToCache(uri, "jpg")),
      compressVideo: jest.fn(async (uri: string) => copyToCache(uri, "mp4")),
    },
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    print: {
      printToFile: jest.fn(async (html: string) => ({
        uri: fileSystem.writeFile(`file:///cache/${createId()}.pdf`, html),
        mimeType: "application/pdf",
        fileExtension: "pdf",
      })),
    },
    quickActions: {
      registerLogAction: jest.fn().mockResolvedValue(undefined),
      subscribeToLogAction: logActions.addListener,
      emitLogAction: logActions.emitEvent,
    },
    screen: {
      setKeepAwake: jest.fn().mockResolvedValue(undefined),
      setContentProtection: jest.fn().mockResolvedValue(undefined),
      setColorScheme: jest.fn(),
      setBackgroundColor: jest.fn().mockResolvedValue(undefined),
    },
    screenReader: {
      isEnabled: jest.fn().mockResolvedValue(false),
      announceMessage: jest.fn(),
      moveFocus: jest.fn(),
    },
    sharing: { shareFile: jest.fn().mockResolvedValue(undefined) },
  } satisfies Record<Exclude<keyof Adapters, "views">, object>;
}
