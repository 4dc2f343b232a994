import { printToFileAsync } from "expo-print";

import { printAdapter } from "@/device/print";

jest.mock("expo-print");

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///a.pdf", numberOfPages: 1 });
});

it.each([
  ["A4", 595, 842],
  ["Letter", 612, 792],
] as const)("prints %s at %i by %i points", async (paperSize, width, height) => {
  await printAdapter.printToFile("<p>", paperSize);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: "<p>", width, height }),
  );
});

it("describes the output as a PDF", async () => {
  expect(await printAdapter.printToFile("<p>", "A4")).toEqual({
    uri: "file:///a.pdf",
    mimeType: "application/pdf",
    fileExtension: "pdf",
  });
});

it("maps a full disk to storageFull", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("ENOSPC"));

  await expect(printAdapter.printToFile("<p>", "A4")).rejects.toMatchObject({
    code: "storageFull",
  });
});
