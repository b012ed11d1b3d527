import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { Food } from '@/types/journal.types';

import { CaloriesField } from './CaloriesField';
import { FormField } from './FormField';
import { PortionField } from './PortionField';
import { useFormPart, type FoodForm } from './useFoodForm';

export interface FoodFieldsProps {
  form: FoodForm;
  /** The food as it is stored, if the form edits one. */
  saved?: Food;
  nameRef?: RefObject<TextInput | null>;
  onSubmit: () => void;
  aboveName?: ReactNode;
  besideName?: ReactNode;
  belowName?: ReactNode;
}

export function FoodFields({
  form,
  saved,
  nameRef,
  onSubmit,
  aboveName,
  besideName,
  belowName,
}: FoodFieldsProps): ReactElement {
  const isLine = useFormPart(form, ({ reading }) => reading.line !== null);
  // Focused directly: the form's setFocus waits a turn, and fast typing would go astray.
  const ownNameRef = useRef<TextInput>(null);
  const portionRef = useRef<TextInput>(null);
  const caloriesRef = useRef<TextInput>(null);

  return (
    <>
      <FormField
        form={form}
        name="name"
        inputRef={nameRef ?? ownNameRef}
        label="Name"
        aside={aboveName}
        placeholder="Food or drink"
        autoFocus={!saved}
        returnKeyType={isLine ? 'done' : 'next'}
        onSubmitEditing={isLine ? onSubmit : () => portionRef.current?.focus()}
        beside={besideName}
      />
      {belowName}
      <PortionField
        form={form}
        inputRef={portionRef}
        onSubmitEditing={() => caloriesRef.current?.focus()}
      />
      <CaloriesField form={form} saved={saved} inputRef={caloriesRef} onSubmitEditing={onSubmit} />
    </>
  );
}
