import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Returns `reportError(error, message)`, which logs a caught `error` and shows `message`. */
export function useErrorReporter() {
  const { system } = useServices();
  const showErrorToast = useAppStore((state) => state.showErrorToast);

  return function reportError(error, message) {
    system.logError(error);
    showErrorToast(message);
  };
}
