import { createContext } from "react";

/** True beneath the lock screen, where controls must also ignore a hardware keyboard. */
export const IsLockedContext = createContext(false);
