export function DepositUpdates(): null {
  return null;
}
