import { useImperativeHandle, type ComponentProps, type ReactElement, type RefObject } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { isOffered, type FoodText } from '@/lib/form/food';

import { Field } from '../Field';
import { SELECT_ON_FOCUS } from './selectOnFocus';
import { useFormPart, type FoodForm } from './useFoodForm';

export interface FormFieldProps extends ComponentProps<typeof Field> {
  form: FoodForm;
  name: keyof FoodText;
  inputRef: RefObject<TextInput | null>;
}

export function FormField({ form, name, inputRef, ...props }: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value } = field;
  useImperativeHandle(ref, () => inputRef.current);
  const isReplaced = useFormPart(form, ({ state }) => isOffered(state.food, name));
  return (
    <Field
      {...props}
      ref={inputRef}
      value={value}
      error={fieldState.error?.message}
      {...(isReplaced && SELECT_ON_FOCUS)}
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => form.dispatch({ type: 'typed', field: name, text })}
    />
  );
}
