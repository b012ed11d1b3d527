import type { ReactElement } from 'react';

import { FoodFields, type FoodFieldsProps } from '@/components/food-form/FoodFields';
import { MealControl } from '@/components/food-form/MealControl';
import type { FormExit } from '@/hooks/useFormExit';
import type { Entry } from '@/types/journal.types';

import { AddedLine } from './AddedLine';
import { DeleteButton } from './DeleteButton';
import { StarToggle } from './StarToggle';
import { Suggestions } from './Suggestions';
import { TimeControl } from './TimeControl';

interface EntryFieldsProps extends Pick<FoodFieldsProps, 'form' | 'nameRef' | 'onSubmit'> {
  edited?: Entry;
  finish: FormExit['finish'];
}

export function EntryFields({ edited, finish, ...props }: EntryFieldsProps): ReactElement {
  const { form } = props;
  return (
    <>
      <TimeControl form={form} />
      <MealControl form={form} />
      <FoodFields
        {...props}
        saved={edited}
        aboveName={<AddedLine form={form} />}
        besideName={<StarToggle form={form} />}
        belowName={<Suggestions form={form} />}
      />
      {edited && <DeleteButton entry={edited} finish={finish} />}
    </>
  );
}
