import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../dist/preview");
const LOOPBACK_HOST = "127.0.0.1";
const CACHE_LIFETIME_SEC = 86_400;

export interface PreviewServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Serves the exported preview on an ephemeral loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!existsSync(path.join(EXPORT_DIRECTORY, "index.html"))) {
    throw new Error(`${EXPORT_DIRECTORY} has no index.html; run npm run export:preview`);
  }
  // The export cannot change while this server runs, so a reload needs no revalidation.
  const serveFile = sirv(EXPORT_DIRECTORY, { maxAge: CACHE_LIFETIME_SEC, immutable: true });
  const server = createServer(serveFile).listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stopServer(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
