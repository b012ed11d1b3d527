import type { ReactElement } from 'react';

import { MEASURES } from '@/lib/food';
import { UNITS } from '@/types/journal.types';

import { Segmented } from '../Segmented';
import { FormField, type FormFieldProps } from './FormField';
import { useFormPart } from './useFoodForm';

const UNIT_OPTIONS = UNITS.map((unit) => ({
  value: unit,
  label: MEASURES[unit].label,
  name: unit,
}));

export function PortionField(
  props: Pick<FormFieldProps, 'form' | 'inputRef' | 'onSubmitEditing'>,
): ReactElement {
  const { form } = props;
  const { inLine, lender, unit } = useFormPart(form, ({ reading: { line, lender, unit } }) => ({
    inLine: line?.portion,
    lender,
    unit,
  }));
  return (
    <FormField
      {...props}
      name="portion"
      label="Portion"
      placeholder={inLine}
      inputMode="decimal"
      returnKeyType="next"
      beside={
        <Segmented
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(picked) => form.dispatch({ type: 'pickedUnit', unit: picked, lender })}
        />
      }
    />
  );
}
