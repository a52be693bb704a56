export function createPlanSlice() {
  return {};
}
