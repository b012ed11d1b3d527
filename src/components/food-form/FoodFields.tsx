import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MEALS } from '@/lib/meals';
import { MEAL_TYPES, UNITS, type MealType, type Unit } from '@/types/journal.types';

import { Field, type FieldProps } from '../Field';
import { Segmented, type Option } from '../Segmented';
import type { FoodForm } from './useFoodForm';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

export const MEAL_OPTIONS: Option<MealType>[] = MEAL_TYPES.map((meal) => ({
  value: meal,
  label: MEALS[meal].name,
}));

function useTextField(
  { form }: FoodForm,
  name: 'name' | 'portion' | 'calories',
  onChanged?: () => void,
): Omit<FieldProps, 'label'> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    ref: field.ref,
    value: field.value,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    submitBehavior: 'submit',
    onChangeText(text) {
      field.onChange(text);
      onChanged?.();
    },
  };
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
  const { form, rescale, stopScaling, scalingNote } = foodForm;
  const name = useTextField(foodForm, 'name');
  const portion = useTextField(foodForm, 'portion', rescale);
  const calories = useTextField(foodForm, 'calories', stopScaling);
  const { field: unit } = useController({ control: form.control, name: 'unit' });
  const changeUnit = (value: Unit): void => {
    unit.onChange(value);
    rescale();
  };

  return (
    <>
      <View className="gap-2">
        <Field
          {...name}
          label="Name"
          placeholder="Food or drink"
          autoFocus={autoFocus}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('portion')}
        />
        {belowName}
      </View>
      <Field
        {...portion}
        label="Portion"
        inputMode="decimal"
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('calories')}
        beside={
          <Segmented label="Unit" options={UNIT_OPTIONS} value={unit.value} onChange={changeUnit} />
        }
      />
      <Field
        {...calories}
        label="Calories"
        hint={scalingNote}
        placeholder="Optional"
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        beside={besideCalories}
      />
    </>
  );
}
