import { AppError } from "@/lib/errors";

const SQL_METHODS = ["executeScript", "executeStatement"];
const MEDIA_PROCESSING_METHODS = ["resizeImage", "extractVideoFrame", "compressVideo"];
const FILE_SYSTEM_METHODS = [
  "getFileSize",
  "getAvailableBytes",
  "computeChecksum",
  "copyFile",
  "moveFile",
  "deleteFile",
  "deleteDirectory",
  "readBytes",
  "readText",
  "writeText",
  "openFile",
];

export const FAULT_KINDS = ["full disk", "process kill"] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  stepIndex: number;
}

/**
 * Wraps `sqlDriver` and `adapters` so that each SQL, file-system or media-processing call within
 * `runOperation` is a step. A full disk rejects one step; a kill blocks it and every later one.
 */
export function createFaultInjector({ sqlDriver, adapters }) {
  // A failed cleanup step logs a warning instead of rejecting.
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  let stepNames: string[] = [];
  let fault: Fault | undefined;
  let reportKill: () => void;

  function throwDiskFull(methodName: string, [, destinationUri]: string[]): never {
    if (SQL_METHODS.includes(methodName)) {
      throw new Error("database or disk is full");
    }
    if (methodName === "copyFile") {
      adapters.fileSystem.writeFile(destinationUri, "truncated");
    }
    throw new AppError("storageFull", `Injected failure in ${methodName}`);
  }

  function wrapMethods(target, methodNames: string[]) {
    const wrapper = { ...target };
    for (const methodName of methodNames) {
      wrapper[methodName] = async (...parameters) => {
        const stepIndex = stepNames.push(`${methodName} ${parameters[0]}`) - 1;
        if (fault?.kind === "process kill" && stepIndex >= fault.stepIndex) {
          reportKill();
          return new Promise(() => {});
        }
        return stepIndex === fault?.stepIndex
          ? throwDiskFull(methodName, parameters)
          : target[methodName](...parameters);
      };
    }
    return wrapper;
  }

  async function runOperation(operation: () => Promise<unknown>, injectedFault?: Fault) {
    stepNames = [];
    fault = injectedFault;
    const outcome = await new Promise<"succeeded" | "failed" | "killed">((resolve, reject) => {
      reportKill = () => resolve("killed");
      operation().then(
        () => resolve("succeeded"),
        (error) => (fault && error.code === "storageFull" ? resolve("failed") : reject(error)),
      );
    });
    if (outcome === "killed") {
      // SQLite discards the open transaction of a killed process. ROLLBACK rejects without one.
      await sqlDriver.executeScript("ROLLBACK").catch(() => undefined);
    }
    return { outcome, stepNames: [...stepNames] };
  }

  return {
    runOperation,
    sqlDriver: {
      ...wrapMethods(sqlDriver, SQL_METHODS),
      // The in-memory database stands for a file, which outlives its connection.
      closeConnection: async () => undefined,
    },
    adapters: {
      ...adapters,
      fileSystem: wrapMethods(adapters.fileSystem, FILE_SYSTEM_METHODS),
      mediaProcessing: wrapMethods(adapters.mediaProcessing, MEDIA_PROCESSING_METHODS),
    },
  };
}
