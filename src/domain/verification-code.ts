export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, which may be a whole message or "123 456". */
export function extractCode(text: string): string {
  return text.match(/\b\d{6}\b/)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** "0:24" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
