import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';

import { amountLabel, MEASURES } from '@/lib/food';
import type { FoodState } from '@/lib/form/food';
import type { Reading } from '@/lib/form/reading';
import { MEALS } from '@/lib/meals';
import { MEAL_TYPES, UNITS, type Food, type MealType } from '@/types/journal.types';

import { Chip } from '../Chip';
import { LiveText } from '../LiveText';
import { Segmented, type Option } from '../Segmented';
import { FormField } from './FormField';
import type { FoodForm } from './useFoodForm';

const UNIT_OPTIONS = UNITS.map((unit) => ({
  value: unit,
  label: MEASURES[unit].label,
  name: unit,
}));

export const MEAL_OPTIONS: Option<MealType>[] = MEAL_TYPES.map((meal) => ({
  value: meal,
  label: MEALS[meal].name,
}));

/** Typing replaces a figure that the form put there. */
const isOffered = (origin: string): boolean => origin === 'picked' || origin === 'saved';

/** The figure to offer back, once the calories of a saved food have followed its portion. */
function oldFigure({ origin }: FoodState, { total }: Reading, saved?: Food): number | null {
  const old = saved?.calories ?? null;
  return origin.calories === 'saved' && total !== null && total !== old ? old : null;
}

interface FoodFieldsProps {
  foodForm: FoodForm;
  /** The food as it is stored, if the form edits one. */
  saved?: Food;
  nameRef?: RefObject<TextInput | null>;
  onSubmit: () => void;
  aboveName?: ReactNode;
  besideName?: ReactNode;
  belowName?: ReactNode;
}

export function FoodFields({
  foodForm: { state, reading, control, dispatch },
  saved,
  nameRef,
  onSubmit,
  aboveName,
  besideName,
  belowName,
}: FoodFieldsProps): ReactElement {
  const { isPer100, basis, origin } = state.food;
  const { line, lender, unit, total } = reading;
  const old = oldFigure(state.food, reading, saved);
  const per100 = `Per 100 ${MEASURES[unit].base}`;
  // Focused directly: the form's setFocus waits a turn, and fast typing would go astray.
  const ownNameRef = useRef<TextInput>(null);
  const portionRef = useRef<TextInput>(null);
  const caloriesRef = useRef<TextInput>(null);

  return (
    <>
      <View className="gap-2">
        <FormField
          control={control}
          dispatch={dispatch}
          name="name"
          inputRef={nameRef ?? ownNameRef}
          label="Name"
          aside={aboveName}
          placeholder="Food or drink"
          autoFocus={!saved}
          returnKeyType={line ? 'done' : 'next'}
          onSubmitEditing={line ? onSubmit : () => portionRef.current?.focus()}
          beside={besideName}
        />
        {belowName}
      </View>
      <FormField
        control={control}
        dispatch={dispatch}
        name="portion"
        inputRef={portionRef}
        label="Portion"
        placeholder={line?.portion}
        inputMode="decimal"
        selectTextOnFocus={isOffered(origin.portion)}
        returnKeyType="next"
        onSubmitEditing={() => caloriesRef.current?.focus()}
        beside={
          <Segmented
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(picked) => dispatch({ type: 'pickedUnit', unit: picked, lender })}
          />
        }
      />
      <FormField
        control={control}
        dispatch={dispatch}
        name="calories"
        inputRef={caloriesRef}
        label="Calories"
        hint={
          basis && !isPer100
            ? `${basis.calories} kcal per ${amountLabel(basis.amount, basis.unit)}`
            : undefined
        }
        aside={
          isPer100 && total !== null ? (
            <LiveText
              kind="label"
              className="shrink text-accent"
            >{`${total} kcal in all`}</LiveText>
          ) : undefined
        }
        placeholder={line && total !== null ? String(total) : 'Optional'}
        inputMode={isPer100 ? 'decimal' : 'numeric'}
        selectTextOnFocus={isOffered(origin.calories)}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        beside={
          <>
            {old !== null && (
              <Chip
                title={`Keep ${old}`}
                aria-label={`Keep ${old} kcal`}
                onPress={() => dispatch({ type: 'keptCalories', calories: old })}
              />
            )}
            <Chip
              title={per100}
              role="switch"
              aria-checked={isPer100}
              look={isPer100 ? 'chosen' : 'outlined'}
              className="min-w-24"
              onPress={() => dispatch({ type: 'flippedPer100', lender })}
            />
          </>
        }
      />
    </>
  );
}
