export function createImportSlice() {
  return {};
}
