import { useImperativeHandle, type ComponentProps, type ReactElement, type RefObject } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { FoodText } from '@/lib/form/food';

import { Field } from '../Field';
import type { FoodForm } from './useFoodForm';

interface FormFieldProps
  extends ComponentProps<typeof Field>, Pick<FoodForm, 'control' | 'dispatch'> {
  name: keyof FoodText;
  inputRef: RefObject<TextInput | null>;
}

export function FormField({
  control,
  dispatch,
  name,
  inputRef,
  ...props
}: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value } = field;
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <Field
      {...props}
      ref={inputRef}
      value={value}
      error={fieldState.error?.message}
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => dispatch({ type: 'typed', field: name, text })}
    />
  );
}
