import { mapStorageErrors } from "@/device/nativeErrors";

it.each([
  "java.io.IOException: write failed: ENOSPC (No space left on device)",
  "java.nio.file.FileSystemException: /data/a.mp4: No space left on device",
  "“a.mov” couldn’t be copied to “media” because there isn’t enough space.",
  "You can’t save the file “a.jpg” because the volume “User” is out of space.",
  "Disk Full",
])("maps %j to storageFull", async (message) => {
  await expect(mapStorageErrors(() => Promise.reject(new Error(message)))).rejects.toMatchObject({
    code: "storageFull",
  });
});

it("propagates any other error unchanged", async () => {
  const error = new Error("Permission denied");

  await expect(mapStorageErrors(() => Promise.reject(error))).rejects.toBe(error);
});
