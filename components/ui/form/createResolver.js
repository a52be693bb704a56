/** Adapts `validate(values)`, which returns messages by field name, to a react-hook-form resolver. */
export function createResolver(validate) {
  return (values) => {
    const errorEntries = Object.entries(validate(values)).map(([fieldName, message]) => [
      fieldName,
      { type: 'validate', message },
    ]);
    return {
      values: errorEntries.length > 0 ? {} : values,
      errors: Object.fromEntries(errorEntries),
    };
  };
}
