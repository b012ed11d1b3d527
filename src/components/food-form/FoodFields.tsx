import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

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
  onChanged?: () => void;
}

/** A component of its own, so that a keystroke redraws one field. */
function FormField({ foodForm, name, onChanged, ...props }: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: foodForm.form.control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <Field
      {...props}
      ref={ref}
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
          label="Name"
          placeholder="Food or drink"
          autoFocus={autoFocus}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('portion')}
        />
        {belowName}
      </View>
      <FormField
        foodForm={foodForm}
        name="portion"
        onChanged={rescale}
        label="Portion"
        inputMode="decimal"
        selectTextOnFocus={isPrefilled}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('calories')}
        beside={
          <Segmented label="Unit" options={UNIT_OPTIONS} value={unit.value} onChange={changeUnit} />
        }
      />
      <FormField
        foodForm={foodForm}
        name="calories"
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
