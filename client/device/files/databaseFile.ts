import { Directory, File, Paths } from "expo-file-system";

import { createId } from "@/lib/createId";
import type { DatabaseFileAdapter } from "@/types/adapters/files";

import { DATABASE_NAME } from "../sqlite";
import { fileSystemAdapter } from "./fileSystem";

// expo-sqlite's default location under the document directory.
const DATABASE_DIRECTORY_NAME = "SQLite";

export const databaseFileAdapter: DatabaseFileAdapter = {
  async copyDatabaseFiles(directoryUri) {
    for (const name of [DATABASE_NAME, `${DATABASE_NAME}-wal`]) {
      const file = new File(Paths.document, DATABASE_DIRECTORY_NAME, name);
      if (file.exists) {
        await fileSystemAdapter.copyFile(file.uri, Paths.join(directoryUri, name));
      }
    }
  },

  async quarantineDatabaseFiles() {
    // A single rename cannot separate the database from its write-ahead log.
    const directory = new Directory(Paths.document, DATABASE_DIRECTORY_NAME);
    if (directory.exists) {
      directory.rename(`quarantine-${createId()}`);
    }
  },
};
