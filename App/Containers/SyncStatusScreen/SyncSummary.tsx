export function SyncSummary() {
  return null;
}
