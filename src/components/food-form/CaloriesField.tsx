import type { ReactElement } from 'react';

import { amountLabel, MEASURES } from '@/lib/food';
import type { Food } from '@/types/journal.types';

import { Chip } from '../Chip';
import { LiveText } from '../LiveText';
import { FormField, type FormFieldProps } from './FormField';
import { useFormPart } from './useFoodForm';

interface CaloriesFieldProps extends Pick<FormFieldProps, 'form' | 'inputRef' | 'onSubmitEditing'> {
  saved?: Food;
}

export function CaloriesField({ saved, ...props }: CaloriesFieldProps): ReactElement {
  const { form } = props;
  const { isPer100, basis, isSaved, isLine, lender, unit, total } = useFormPart(
    form,
    ({ state: { food }, reading: { line, lender, unit, total } }) => ({
      isPer100: food.isPer100,
      basis: food.basis,
      isSaved: food.origin.calories === 'saved',
      isLine: line !== null,
      lender,
      unit,
      total,
    }),
  );
  // Offered back once the calories of a saved food have followed its portion.
  const old = isSaved && total !== null && total !== saved?.calories ? saved?.calories : null;

  return (
    <FormField
      {...props}
      name="calories"
      label="Calories"
      hint={
        basis && !isPer100
          ? `${basis.calories} kcal per ${amountLabel(basis.amount, basis.unit)}`
          : undefined
      }
      aside={
        isPer100 && total !== null ? (
          <LiveText kind="label" className="shrink text-accent">{`${total} kcal in all`}</LiveText>
        ) : undefined
      }
      placeholder={isLine && total !== null ? String(total) : 'Optional'}
      inputMode={isPer100 ? 'decimal' : 'numeric'}
      returnKeyType="done"
      beside={
        <>
          {typeof old === 'number' && (
            <Chip
              title={`Keep ${old}`}
              aria-label={`Keep ${old} kcal`}
              onPress={() => form.dispatch({ type: 'keptCalories', calories: old })}
            />
          )}
          <Chip
            title={`Per 100 ${MEASURES[unit].base}`}
            role="switch"
            aria-checked={isPer100}
            look={isPer100 ? 'chosen' : 'outlined'}
            className="min-w-24"
            onPress={() => form.dispatch({ type: 'flippedPer100', lender })}
          />
        </>
      }
    />
  );
}
