import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useFormPart, type FoodForm } from '@/components/food-form/useFoodForm';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { isStarOn } from '@/lib/form/form';

export function StarToggle({ form }: { form: FoodForm }): ReactElement {
  const { isOn, favorite } = useFormPart(form, ({ state, favorite }) => ({
    isOn: isStarOn(state, favorite),
    favorite,
  }));
  return (
    <Tap
      role="switch"
      aria-label="Save as favorite"
      aria-checked={isOn}
      onPress={() => form.dispatch({ type: 'tappedStar', favorite })}
      className={`size-12 items-center justify-center rounded-full border ${isOn ? 'border-accent bg-accent-soft' : 'border-outline'}`}
    >
      <Icon of={Star} tone={isOn ? 'accent' : 'muted'} isFilled={isOn} />
    </Tap>
  );
}
