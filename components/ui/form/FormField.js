import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useScrollToView } from './FormScreen';
import { TextField } from './TextField';

/**
 * Binds `render({ value, onChange, error })` to the field `name` of the enclosing form. It scrolls
 * into view, and focuses its `inputRef`, when a save fails on it. After a failed save, a change
 * also revalidates the fields in `dependentNames`.
 */
export function FormField({ name, dependentNames, inputRef, render }) {
  const { field, fieldState } = useController({ name, rules: { deps: dependentNames } });
  const { ref: focusHandleRef, value, onChange } = field;
  const containerRef = useRef(null);
  const scrollToView = useScrollToView();

  // After a failed submit, react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(focusHandleRef, () => ({
    focus() {
      inputRef?.current?.focus();
      scrollToView(containerRef.current);
    },
  }));

  return (
    <View ref={containerRef} collapsable={false}>
      {render({ value, onChange, error: fieldState.error?.message })}
    </View>
  );
}

/** A `FormField` that renders a `TextField`, whose props it takes. */
export function FormTextField({ name, ...textFieldProps }) {
  const inputRef = useRef(null);

  return (
    <FormField
      name={name}
      inputRef={inputRef}
      render={({ value, onChange, error }) => (
        <TextField
          ref={inputRef}
          value={value}
          error={error}
          onChangeText={onChange}
          {...textFieldProps}
        />
      )}
    />
  );
}
