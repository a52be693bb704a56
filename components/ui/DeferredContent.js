import { useIsAfterFirstFrame } from '../../hooks/useIsAfterFirstFrame';

/** Mounts `children` after the current frame, so that a tap is answered before they render. */
export function DeferredContent({ children }) {
  return useIsAfterFirstFrame() ? children : null;
}
