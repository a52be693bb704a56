export function createAvailabilitySlice() {
  return {};
}
