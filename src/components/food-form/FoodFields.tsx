import {
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useController } from 'react-hook-form';
import { View, type TextInput } from 'react-native';

import { MEALS } from '@/lib/meals';
import { MEAL_TYPES, UNITS, type MealType, type Unit } from '@/types/journal.types';

import { Field } from '../Field';
import { Segmented, type Option } from '../Segmented';
import type { FoodForm } from './useFoodForm';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

export const MEAL_OPTIONS: Option<MealType>[] = MEAL_TYPES.map((meal) => ({
  value: meal,
  label: MEALS[meal].name,
}));

interface FormFieldProps extends ComponentProps<typeof Field> {
  foodForm: FoodForm;
  name: 'name' | 'portion' | 'calories';
  inputRef: RefObject<TextInput | null>;
  onChanged?: () => void;
}

/** A component of its own, so that a keystroke redraws one field. */
function FormField({
  foodForm,
  name,
  inputRef,
  onChanged,
  ...props
}: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: foodForm.form.control, name });
  const { ref, value, onBlur, onChange } = field;
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <Field
      {...props}
      ref={inputRef}
      value={value}
      error={fieldState.error?.message}
      submitBehavior="submit"
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChanged?.();
      }}
    />
  );
}

interface FoodFieldsProps {
  foodForm: FoodForm;
  autoFocus?: boolean;
  onSubmit: () => void;
  belowName?: ReactNode;
  besideCalories?: ReactNode;
}

export function FoodFields({
  foodForm,
  autoFocus,
  onSubmit,
  belowName,
  besideCalories,
}: FoodFieldsProps): ReactElement {
  const { form, isPrefilled, rescale, stopScaling, scalingNote } = foodForm;
  const { field: unit } = useController({ control: form.control, name: 'unit' });
  // Focused directly: the form's setFocus waits a turn, and fast typing would go astray.
  const nameRef = useRef<TextInput>(null);
  const portionRef = useRef<TextInput>(null);
  const caloriesRef = useRef<TextInput>(null);
  const changeUnit = (value: Unit): void => {
    unit.onChange(value);
    rescale();
  };

  return (
    <>
      <View className="gap-2">
        <FormField
          foodForm={foodForm}
          name="name"
          inputRef={nameRef}
          label="Name"
          placeholder="Food or drink"
          autoFocus={autoFocus}
          returnKeyType="next"
          onSubmitEditing={() => portionRef.current?.focus()}
        />
        {belowName}
      </View>
      <FormField
        foodForm={foodForm}
        name="portion"
        inputRef={portionRef}
        onChanged={rescale}
        label="Portion"
        inputMode="decimal"
        selectTextOnFocus={isPrefilled}
        returnKeyType="next"
        onSubmitEditing={() => caloriesRef.current?.focus()}
        beside={
          <Segmented label="Unit" options={UNIT_OPTIONS} value={unit.value} onChange={changeUnit} />
        }
      />
      <FormField
        foodForm={foodForm}
        name="calories"
        inputRef={caloriesRef}
        onChanged={stopScaling}
        label="Calories"
        hint={scalingNote}
        placeholder="Optional"
        inputMode="numeric"
        selectTextOnFocus={isPrefilled}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        beside={besideCalories}
      />
    </>
  );
}
