import { AvailabilityFormProvider } from '../../components/availability/AvailabilityFormProvider';
import { useEdgeOnlyBackSwipe } from '../../components/availability/useEdgeOnlyBackSwipe';
import { AppStack } from '../../components/navigation/AppStack';

// Keeps the screen that saves the draft beneath an override screen opened by a link.
export const unstable_settings = { anchor: 'index' };

export default function AvailabilityLayout() {
  useEdgeOnlyBackSwipe();

  return (
    <AvailabilityFormProvider>
      <AppStack />
    </AvailabilityFormProvider>
  );
}
