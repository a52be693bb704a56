export function createSessionSlice() {
  return {};
}
