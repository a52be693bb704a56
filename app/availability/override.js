import { useLocalSearchParams } from 'expo-router';

import { OverrideEditor } from '../../components/availability/dates/OverrideEditor';

export default function OverrideRoute() {
  const { overrideId } = useLocalSearchParams();

  return <OverrideEditor key={overrideId} overrideId={overrideId} />;
}
