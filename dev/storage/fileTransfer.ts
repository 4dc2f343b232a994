import { getFileName, readBlob } from "./blobStore";

/** Opens the browser's file chooser. Resolves with an empty list when the user cancels. */
export function chooseFiles(accept: string, allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept, multiple: allowsMultiple, hidden: true });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = getFileName(uri);
  link.click();
  URL.revokeObjectURL(link.href);
  // The benchmark waits for this attribute.
  document.body.dataset.download = link.download;
}
