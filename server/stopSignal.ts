/** Waits until the process is asked to stop. */

/** The listeners stay, because npm passes on a signal that the terminal has already sent. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
