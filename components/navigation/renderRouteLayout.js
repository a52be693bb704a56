import { useIsAfterFirstFrame } from '../../hooks/useIsAfterFirstFrame';
import { RouteOpeningContext } from '../../hooks/useIsRouteOpening';

function RouteLayout({ children }) {
  const isOpening = !useIsAfterFirstFrame();

  return <RouteOpeningContext value={isOpening}>{children}</RouteOpeningContext>;
}

/** A navigator's `screenLayout`. It lets `Screen` answer a tap before its content has rendered. */
export function renderRouteLayout({ children }) {
  return <RouteLayout>{children}</RouteLayout>;
}
