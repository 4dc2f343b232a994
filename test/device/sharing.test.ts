import { shareAsync } from "expo-sharing";

import { sharingAdapter } from "@/device/sharing";

jest.mock("expo-sharing");

it("shares a file with its MIME type", async () => {
  await sharingAdapter.shareFile("file:///a.csv", "text/csv");

  expect(shareAsync).toHaveBeenLastCalledWith("file:///a.csv", { mimeType: "text/csv" });
});

it("propagates a share sheet failure", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Unreadable file"));

  await expect(sharingAdapter.shareFile("file:///a.csv", "text/csv")).rejects.toThrow(
    "Unreadable file",
  );
});
