import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.ebbnote";

// Expo evaluates this file without resolving TypeScript imports, so it repeats these theme colours.
const COLORS = {
  primary: "#0F4A50",
  primaryContainer: "#D9ECEB",
  lightBackground: "#FFFFFF",
  darkBackground: "#081719",
};

// Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge.
const LAUNCHER_BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

// Declared by the project template or by libraries. DETECT_SCREEN_CAPTURE must stay, because
// expo-screen-capture registers its callback at startup without checking for it.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_MEDIA_AUDIO",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.READ_MEDIA_VIDEO",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_CONTACTS",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ...LAUNCHER_BADGE_PERMISSIONS,
];

// A development build loads its bundle from Metro over the network.
const isDevelopment = process.env.APP_VARIANT === "development";

const config: ExpoConfig = {
  name: "Ebbnote",
  slug: "ebbnote",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: COLORS.primary,
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSCameraUsageDescription:
        "Ebbnote uses the camera when you take a photo or video. It stays on this phone unless you share it.",
      NSMicrophoneUsageDescription: "Ebbnote uses the microphone to record sound with your videos.",
      NSPhotoLibraryUsageDescription:
        "Ebbnote lets you choose photos and videos to keep with your records.",
      NSPhotoLibraryAddUsageDescription:
        "Ebbnote saves a photo or video to your library when you ask it to.",
      NSContactsUsageDescription:
        "Ebbnote shows your contacts so you can add a person without typing. It copies only the name and photo you choose.",
      NSFaceIDUsageDescription: "Ebbnote uses Face ID to unlock your records.",
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: isDevelopment
      ? UNUSED_ANDROID_PERMISSIONS
      : [...UNUSED_ANDROID_PERMISSIONS, "android.permission.INTERNET"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: COLORS.primaryContainer,
    },
  },
  plugins: [
    // Mods run in reverse order, so this must precede expo-notifications.
    "./plugins/withoutPushEntitlement",
    "./plugins/withoutAndroidBackup",
    // Omits ML Kit, provided that package.json lists expo-camera under buildFromSource.
    ["expo-camera", { barcodeScannerEnabled: false }],
    // Otherwise Android mirrors the English screens when the system language is right-to-left.
    ["expo-localization", { supportsRTL: false }],
    ["expo-media-library", { granularPermissions: [], preventAutomaticLimitedAccessAlert: true }],
    // The NavigationBar component's style requires this option.
    ["expo-navigation-bar", { enforceContrast: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: COLORS.primary }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: COLORS.lightBackground,
        dark: { image: "./assets/splash-dark.png", backgroundColor: COLORS.darkBackground },
      },
    ],
  ],
};

export default config;
