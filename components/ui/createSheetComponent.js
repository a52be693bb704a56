/**
 * Returns a component that mounts `Content` from `sheet.open()` until `sheet` has closed. `Content`
 * can therefore read `sheet.payload`, and its state is reset for each opening.
 */
export function createSheetComponent(Content) {
  return function Sheet(props) {
    return props.sheet.isMounted ? <Content {...props} /> : null;
  };
}
