import { DEFAULT_SETTINGS } from "@/constants/settings";
import { readSettings, SETTINGS_KEY } from "@/lib/settings/settingsStorage";

import { createFakeAdapters } from "../../fakes/adapters";

async function readStoredText(text: string) {
  const adapters = createFakeAdapters();
  await adapters.keyValue.setItem(SETTINGS_KEY, text);
  return readSettings(adapters);
}

it.each(["", '{"theme":"da', "[]", "7"])("reads the defaults from the text '%s'", async (text) => {
  expect(await readStoredText(text)).toEqual(DEFAULT_SETTINGS);
});

it("reads the defaults when the storage rejects", async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.keyValue, "getItem").mockRejectedValue(new Error("I/O error"));

  expect(await readSettings(adapters)).toEqual(DEFAULT_SETTINGS);
});

it("keeps the app lock on when another field is invalid", async () => {
  const settings = await readStoredText(JSON.stringify({ appLockOn: true, region: "XX" }));

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, appLockOn: true });
});
