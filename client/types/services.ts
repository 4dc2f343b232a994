import type { Adapters } from "./adapters";
import type { Repositories } from "./repositories";

/** What an entry point passes to the root component. */
export interface RootServices {
  adapters: Adapters;
  /** Opens and migrates the database. Closes the connection on failure, so it can be retried. */
  openRepositories(): Promise<Repositories>;
}

/** What screens and domain logic use once the database is open. */
export interface Services {
  adapters: Adapters;
  repositories: Repositories;
}
