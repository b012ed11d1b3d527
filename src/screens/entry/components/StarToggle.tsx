import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { useFormPart } from '@/components/food-form/formStore';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { isStarOn } from '@/lib/form/form';

function useStar(form: FoodForm): { isOn: boolean; toggle: () => void } {
  const isOn = useFormPart(form, ({ state, favorite }) => isStarOn(state, favorite));
  const toggle = (): void =>
    form.dispatch({ type: 'tappedStar', favorite: form.store.getState().favorite });
  return { isOn, toggle };
}

export function StarToggle({ form }: { form: FoodForm }): ReactElement {
  const { isOn, toggle } = useStar(form);
  return (
    <Tap
      role="switch"
      aria-label="Save as favorite"
      aria-checked={isOn}
      onPress={toggle}
      className={`size-12 items-center justify-center rounded-full border ${isOn ? 'border-accent bg-accent-soft' : 'border-outline'}`}
    >
      <Icon of={Star} tone={isOn ? 'accent' : 'muted'} isFilled={isOn} />
    </Tap>
  );
}

/** The star in words, once a starred entry has been corrected. */
export function FollowChip({ form }: { form: FoodForm }): ReactElement | null {
  const { isOn, toggle } = useStar(form);
  if (!useFormPart(form, ({ outdated }) => outdated)) return null;
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      icon={Star}
      isIconFilled={isOn}
      title="Update the favorite too"
      look={isOn ? 'chosen' : 'outlined'}
      className="self-start"
      onPress={toggle}
    />
  );
}
