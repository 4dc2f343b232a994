import { AndroidConfig, XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../../..");
const PREBUILD_INPUTS = [
  "app.config.ts",
  "assets",
  "package.json",
  "plugins",
  "react-native.config.js",
];

/** Runs `expo prebuild` offline in a temporary copy and returns the generated configuration. */
export async function generateNativeConfig(appVariant?: string) {
  const directory = mkdtempSync(path.join(tmpdir(), "ebbnote-prebuild-"));
  const resolveOutput = (relativePath: string) => path.join(directory, relativePath);
  const modulesPath = path.join(PROJECT_ROOT, "node_modules");
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, name), resolveOutput(name), { recursive: true });
    }
    symlinkSync(modulesPath, resolveOutput("node_modules"), "junction");
    execFileSync(
      process.execPath,
      [path.join(modulesPath, "expo/bin/cli"), "prebuild", "--no-install"],
      {
        cwd: directory,
        env: {
          ...process.env,
          APP_VARIANT: appVariant,
          CI: "1",
          EXPO_NO_TELEMETRY: "1",
          EXPO_OFFLINE: "1",
        },
        stdio: "pipe",
      },
    );

    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      resolveOutput("android/app/src/main/AndroidManifest.xml"),
    );
    return {
      manifest,
      extractionRules: await XML.readXMLAsync({
        path: resolveOutput("android/app/src/main/res/xml/data_extraction_rules.xml"),
      }),
      infoPlist: readFileSync(resolveOutput("ios/Ebbnote/Info.plist"), "utf8"),
      entitlements: readFileSync(resolveOutput("ios/Ebbnote/Ebbnote.entitlements"), "utf8"),
    };
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
