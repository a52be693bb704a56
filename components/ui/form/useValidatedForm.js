import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';

function toResolverResult(values, messagesByFieldName) {
  const errorEntries = Object.entries(messagesByFieldName)
    .filter(([, message]) => message)
    .map(([fieldName, message]) => [fieldName, { type: 'validate', message }]);
  return {
    values: errorEntries.length > 0 ? {} : values,
    errors: Object.fromEntries(errorEntries),
  };
}

/**
 * Creates a form for a `FormProvider`. `validate(values)` returns the learner's error messages by
 * field name; a valid field has none.
 */
export function useValidatedForm({ defaultValues, validate }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues,
    resolver: (values) => toResolverResult(values, validate(values)),
  });
  const { getValues, getFieldState, trigger } = form;

  // The form stores its messages, so it validates again when `t` changes with the language.
  useEffect(() => {
    const invalidNames = Object.keys(getValues()).filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) trigger(invalidNames);
  }, [t, getValues, getFieldState, trigger]);

  return form;
}
