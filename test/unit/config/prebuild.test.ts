import { generateNativeConfig } from "./generateNativeConfig";

type NativeConfig = Awaited<ReturnType<typeof generateNativeConfig>>;

function listPermissions({ manifest }: NativeConfig, state: "declared" | "blocked") {
  return (manifest["uses-permission"] ?? [])
    .filter(({ $ }) => ($["tools:node"] === "remove") === (state === "blocked"))
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("a release build", () => {
  let config: NativeConfig;

  beforeAll(async () => {
    config = await generateNativeConfig();
  });

  it("declares only the Android permissions that the app uses", () => {
    expect(listPermissions(config, "declared")).toEqual([
      "CAMERA",
      "READ_CONTACTS",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("blocks INTERNET and the unused permissions that libraries declare", () => {
    expect(listPermissions(config, "blocked")).toEqual(
      expect.arrayContaining([
        "INTERNET",
        "READ_MEDIA_AUDIO",
        "READ_MEDIA_IMAGES",
        "READ_MEDIA_VIDEO",
        "READ_MEDIA_VISUAL_USER_SELECTED",
        "SYSTEM_ALERT_WINDOW",
        "WRITE_CONTACTS",
        "com.google.android.c2dm.permission.RECEIVE",
      ]),
    );
  });

  it("limits the storage permissions to Android 12 and earlier", () => {
    const storagePermissions = config.manifest["uses-permission"]?.filter(({ $ }) =>
      $["android:name"].endsWith("_STORAGE"),
    );
    const expected = { $: { "android:maxSdkVersion": "32" } };

    expect(storagePermissions).toMatchObject([expected, expected]);
  });

  it("disables Android backup, overriding any library", () => {
    expect(config.manifest.application?.[0]?.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      "tools:replace": "android:allowBackup",
    });
  });

  it.each(["cloud-backup", "device-transfer"])("excludes every storage domain from %s", (mode) => {
    const exclude = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
      $: { domain, path: "." },
    }));

    expect(config.extractionRules).toMatchObject({
      "data-extraction-rules": { [mode]: [{ exclude }] },
    });
  });

  it("has no iOS entitlements", () => {
    expect(config.entitlements).toContain("<dict/>");
  });

  it("explains each iOS permission without a library's default text", () => {
    const descriptions = config.infoPlist.matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g,
    );
    const explanation = expect.stringMatching(/^Ebbnote .+\.$/);

    expect(Object.fromEntries([...descriptions].map(([, name, text]) => [name, text]))).toEqual({
      Camera: explanation,
      Contacts: explanation,
      FaceID: explanation,
      Microphone: explanation,
      PhotoLibrary: explanation,
      PhotoLibraryAdd: explanation,
    });
  });

  it.each(["UIBackgroundModes", "UIFileSharingEnabled"])("omits %s from Info.plist", (key) => {
    expect(config.infoPlist).not.toContain(key);
  });

  it("disables right-to-left layout", () => {
    expect(config.infoPlist).toMatch(/<key>ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
  });

  it("keeps App Transport Security enabled", () => {
    expect(config.infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});

it("declares INTERNET in a development build", async () => {
  expect(listPermissions(await generateNativeConfig("development"), "declared")).toContain(
    "INTERNET",
  );
});
