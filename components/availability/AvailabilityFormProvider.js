import { useContext, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AppStoreContext } from '../../hooks/useAppStore';
import { toAvailabilityDraft } from '../../services/availability/availabilityDraft';

/** Holds the draft above both availability screens, so that it survives the override screen. */
export function AvailabilityFormProvider({ children }) {
  const store = useContext(AppStoreContext);
  const [defaultValues] = useState(() => toAvailabilityDraft(store.getState()));
  const form = useForm({ defaultValues });

  return <FormProvider {...form}>{children}</FormProvider>;
}
