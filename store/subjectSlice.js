export function createSubjectSlice() {
  return {};
}
