import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import type { Dispatch } from '@/components/food-form/useFoodForm';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { isStarOn, type FormState } from '@/lib/form/form';
import type { Favorite } from '@/types/journal.types';

interface StarToggleProps {
  star: FormState['star'];
  favorite: Favorite | undefined;
  dispatch: Dispatch;
}

export function StarToggle({ star, favorite, dispatch }: StarToggleProps): ReactElement {
  const isOn = isStarOn({ star }, favorite);
  return (
    <Tap
      role="switch"
      aria-label="Save as favorite"
      aria-checked={isOn}
      onPress={() => dispatch({ type: 'tappedStar', favorite })}
      className={`size-12 items-center justify-center rounded-full border ${isOn ? 'border-accent bg-accent-soft' : 'border-outline'}`}
    >
      <Icon of={Star} tone={isOn ? 'accent' : 'muted'} isFilled={isOn} />
    </Tap>
  );
}
