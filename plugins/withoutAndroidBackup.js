const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");
const path = require("node:path");

const RULES_RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withExtractionRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`,
        ),
        xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
      });
      return modConfig;
    },
  ]);

/**
 * From Android 12, allowBackup="false" does not disable device-to-device transfer.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withExtractionRulesFile(config), (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
      "android:dataExtractionRules": `@xml/${RULES_RESOURCE_NAME}`,
      // Manifest merging fails without this if a library declares allowBackup="true".
      "tools:replace": "android:allowBackup",
    });
    return modConfig;
  });
