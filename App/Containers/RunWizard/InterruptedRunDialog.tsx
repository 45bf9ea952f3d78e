export function InterruptedRunDialog() {
  return null;
}
