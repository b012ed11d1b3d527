import type { ReactElement } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { UNIT_FACTS } from '@/lib/food';
import { UNITS } from '@/types/journal.types';

import { Segmented } from '../Segmented';
import { NumberField, type FormFieldProps } from './FormField';
import { useFormPart } from './formStore';

const UNIT_OPTIONS = UNITS.map((unit) => ({
  value: unit,
  label: UNIT_FACTS[unit].label,
  name: unit,
}));

export function PortionField(
  props: Pick<FormFieldProps, 'form' | 'inputRef' | 'onSubmitEditing'>,
): ReactElement {
  const { form } = props;
  const unit = useFormPart(
    form,
    ({ fields, parts: [only, next] }) => (!next && only?.row?.food.unit) || fields.unit,
  );
  return (
    <NumberField
      {...props}
      name="portion"
      label="Portion"
      className={useIsLargeText() ? 'w-full' : undefined}
      inputMode="decimal"
      returnKeyType="next"
      beside={
        <Segmented
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(picked) => form.dispatch({ type: 'pickedUnit', unit: picked })}
        />
      }
    />
  );
}
