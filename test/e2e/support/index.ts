export { expect } from "@playwright/test";

export * from "./app";
export * from "./device";
export * from "./fixtures";
export * from "./systemDialogs";
