/** A failure that the developer can act on. Only its message is printed. */
export class LauncherError extends Error {}
