import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import type { FoodForm } from '@/components/food-form/useFoodForm';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';

export function FavoriteToggle({ foodForm }: { foodForm: FoodForm }): ReactElement {
  const { field } = useController({ control: foodForm.form.control, name: 'isFavorite' });
  return (
    <Tap
      role="switch"
      aria-label="Save as favorite"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      className={`min-h-12 max-w-full min-w-45 flex-row items-center justify-center gap-2 rounded-2xl px-3 ${field.value ? 'bg-accent-soft' : 'bg-default'}`}
    >
      <Icon of={Star} tone={field.value ? 'accent' : 'muted'} isFilled={field.value} />
      <AppText kind="label" className="shrink">
        Save as favorite
      </AppText>
    </Tap>
  );
}
