export function createTimerSlice() {
  return {};
}
