import { setTimeout as waitFor } from 'node:timers/promises';

/** Polls until `readValue` returns a truthy value, and returns it. */
export async function waitUntil<Value>(readValue: () => Value | Promise<Value>, timeoutMs = 45_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await waitFor(50);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms: ${readValue}`);
}
