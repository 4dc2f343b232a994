const statusElement = document.getElementById("startup-status");

/** Shows `message` until the root component mounts. */
export function showStartupStatus(message: string): void {
  statusElement?.replaceChildren(message);
}

export function removeStartupStatus(): void {
  statusElement?.remove();
}
