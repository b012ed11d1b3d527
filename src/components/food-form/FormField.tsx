import {
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type RefObject,
} from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { lastTap } from '@/stores/lastTap.store';
import type { FieldName } from '@/types/form.types';

import { Field } from '../Field';
import { useFormPart } from './formStore';
import { KEEPS_SELECTION, selectText } from './selectText';
import type { FoodForm } from './useFoodForm';

export interface FormFieldProps extends ComponentProps<typeof Field> {
  form: FoodForm;
  name: FieldName;
  inputRef: RefObject<TextInput | null>;
}

export function FormField({ form, name, inputRef, ...props }: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref } = field;
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <Field
      {...props}
      ref={inputRef}
      value={useFormPart(form, ({ fields }) => fields.text[name])}
      error={fieldState.error?.message}
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => {
        // Two taps with typing between them are no double tap.
        lastTap.setState({ at: -Infinity });
        form.dispatch({ type: 'typed', field: name, text });
      }}
    />
  );
}

/** Typing replaces its figure. That may only arrive with the focus, out of the line in Name. */
export function NumberField(props: FormFieldProps): ReactElement {
  const { form, name, inputRef } = props;
  const { store } = form;
  const [visits, setVisits] = useState(0);
  useLayoutEffect(() => {
    const { length } = store.getState().fields.text[name];
    if (visits > 0 && length > 0 && inputRef.current) selectText(inputRef.current, 0, length);
  }, [visits, store, name, inputRef]);

  const onFocus = (): void => {
    form.dispatch({ type: 'leftName' });
    setVisits(visits + 1);
  };
  return <FormField {...props} {...KEEPS_SELECTION} onFocus={onFocus} />;
}
