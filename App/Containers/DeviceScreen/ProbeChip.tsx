export function ProbeChip() {
  return null;
}
