import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { UNIT_FACTS } from '@/lib/food';
import { countsPieces } from '@/lib/foods/knownFood';
import { MAX_LABEL_CALORIES } from '@/lib/validation';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { NumberField, type FormFieldProps } from './FormField';
import { useFormPart } from './formStore';

/** The one last typed is the basis, and the other shows its result. */
export function CalorieFields({
  inputRef,
  ...props
}: Pick<FormFieldProps, 'form' | 'inputRef' | 'onSubmitEditing'>): ReactElement {
  const { form } = props;
  const per100Ref = useRef<TextInput>(null);
  const { base, isLabel, isDense, old } = useFormPart(
    form,
    ({ fields, state: { food, saved } }) => {
      const stored = String(saved?.calories ?? '');
      return {
        base: UNIT_FACTS[fields.unit].base,
        isLabel: food.energy ? food.energy.field === 'per100' : fields.basis?.isLabel,
        isDense: countsPieces(fields.basis),
        // Offered back once the calories of a stored food have changed without being typed.
        old: !food.energy && fields.portion && fields.text.calories !== stored ? stored : '',
      };
    },
  );
  const half = useIsLargeText() ? 'w-full' : 'flex-1';

  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <NumberField
        {...props}
        boxClassName={half}
        inputRef={inputRef}
        name="calories"
        label="Calories"
        placeholder="Optional"
        className={isLabel ? 'text-muted' : undefined}
        inputMode="numeric"
        returnKeyType="done"
      />
      <NumberField
        {...props}
        boxClassName={half}
        inputRef={per100Ref}
        name="per100"
        label={`Per 100 ${base}`}
        placeholder="From a label"
        className={isLabel ? undefined : 'text-muted'}
        inputMode="decimal"
        returnKeyType="done"
      />
      {isDense && (
        <AppText kind="note" className="w-full px-2">
          {`No food has over ${MAX_LABEL_CALORIES} kcal in 100 ${base}. Is the portion right?`}
        </AppText>
      )}
      {old ? (
        <View className="w-full flex-row">
          <Chip
            title={`Keep ${old} kcal`}
            onPress={() => form.dispatch({ type: 'typed', field: 'calories', text: old })}
          />
        </View>
      ) : null}
    </View>
  );
}
