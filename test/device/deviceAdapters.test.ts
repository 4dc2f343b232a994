import { deviceAdapters } from "@/device/deviceAdapters";

function mockUnlinkedModule(): never {
  throw new Error("Native module is not linked");
}

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-sqlite", () => ({}));
jest.mock("react-native-modal-datetime-picker", () => ({}));

// Evaluating any of these modules during startup fails this file's import of deviceAdapters.
jest.mock("expo-camera", () => mockUnlinkedModule());
jest.mock("expo-contacts", () => mockUnlinkedModule());
jest.mock("expo-image-manipulator", () => mockUnlinkedModule());
jest.mock("expo-media-library", () => mockUnlinkedModule());
jest.mock("expo-video", () => mockUnlinkedModule());
jest.mock("react-native-blob-util", () => mockUnlinkedModule());
jest.mock("react-native-compressor", () => mockUnlinkedModule());

it("defers a compressor linking failure to the first compression", async () => {
  await expect(deviceAdapters.mediaProcessing.compressVideo("file:///a.mov", {})).rejects.toThrow(
    "not linked",
  );
});

it.each(["Camera", "VideoPlayer"] as const)("evaluates the %s library on first access", (name) => {
  expect(() => deviceAdapters.views[name]).toThrow("not linked");
});
