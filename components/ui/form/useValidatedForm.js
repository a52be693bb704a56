import { useForm } from 'react-hook-form';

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
  return useForm({
    defaultValues,
    resolver: (values) => toResolverResult(values, validate(values)),
  });
}
