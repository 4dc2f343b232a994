/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module on its first require call. */
import { Platform } from "react-native";

// The first screen needs none of these modules, and several initialize native code when evaluated.

export const loadCamera = (): typeof import("expo-camera") => require("expo-camera");

export const loadContacts = (): typeof import("expo-contacts") => require("expo-contacts");

export const loadMediaLibrary = (): typeof import("expo-media-library") =>
  require("expo-media-library");

/** Throws when its Nitro module fails to initialize. */
export const loadCompressor = (): typeof import("react-native-compressor") =>
  require("react-native-compressor");

/** Linked on iOS only; see react-native.config.js. The condition keeps it out of the Android bundle. */
export function loadBlobUtil(): typeof import("react-native-blob-util").default {
  if (Platform.OS === "ios") {
    return require("react-native-blob-util").default;
  }
  throw new Error(`Platform.OS must be ios, received ${Platform.OS}`);
}

export const loadCameraView = (): typeof import("./Camera") => require("./Camera");

export const loadVideoPlayerView = (): typeof import("./VideoPlayer") => require("./VideoPlayer");

export const loadImageResizer = (): typeof import("./resizeImage") => require("./resizeImage");
