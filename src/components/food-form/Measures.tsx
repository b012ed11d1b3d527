import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { amountLabel, countLabel, roundSize } from '@/lib/food';
import { LEAST_COUNT } from '@/lib/form/measures';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { IconTap } from '../Tap';
import { useFormPart } from './formStore';
import type { FoodForm } from './useFoodForm';

export function MeasureChips({ form }: { form: FoodForm }): ReactElement[] {
  const measures = useFormPart(form, (view) => view.measures);
  const chosen = useFormPart(form, ({ fields }) => fields.portion?.measure?.name);
  return measures.map((option) => {
    const size = amountLabel(roundSize(option.size), option.unit);
    return (
      <Chip
        key={option.name}
        title={option.name}
        caption={size}
        aria-label={`${option.name}, ${size}${option.name === chosen ? ', chosen' : ''}`}
        look={option.name === chosen ? 'chosen' : 'outlined'}
        onPress={() => form.dispatch({ type: 'pickedMeasure', option })}
      />
    );
  });
}

/** A picked food's measures, beside how many of them. */
export function Measures({ form }: { form: FoodForm }): ReactElement {
  const count = useFormPart(
    form,
    ({ fields: { portion } }) => portion && (portion.measure?.count ?? 1),
  );
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <View className="flex-row items-center rounded-3xl bg-default">
        <IconTap
          icon={Minus}
          tone="foreground"
          label="One less"
          disabled={!count || count <= LEAST_COUNT}
          onPress={() => form.dispatch({ type: 'changedCount', by: -1 })}
        />
        <AppText kind="figure" aria-live="polite" className="min-w-7 text-center">
          {countLabel(count ?? 0)}
        </AppText>
        <IconTap
          icon={Plus}
          tone="foreground"
          label="One more"
          disabled={!count}
          onPress={() => form.dispatch({ type: 'changedCount', by: 1 })}
        />
      </View>
      <MeasureChips form={form} />
    </View>
  );
}
