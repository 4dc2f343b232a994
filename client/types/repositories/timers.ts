import type { Timer } from "../entities";

export interface TimerRepository {
  getTimer(individualId: string): Promise<Timer | null>;
  /** Keeps the existing timer when the individual already has one. */
  startTimer(timer: Timer): Promise<void>;
  deleteTimer(individualId: string): Promise<void>;
}
