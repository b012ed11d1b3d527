import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FoodFields } from '@/components/food-form/FoodFields';
import { MealControl } from '@/components/food-form/MealControl';
import { FormLayout } from '@/layouts/Form.layout';
import { useJournal } from '@/stores/journal.store';
import type { FormStart } from '@/types/form.types';
import type { RootRoutes } from '@/types/routes.types';

import { AddedLine } from './components/AddedLine';
import { DeleteButton } from './components/DeleteButton';
import { MoveDialog } from './components/MoveDialog';
import { FollowChip, StarToggle } from './components/StarToggle';
import { TimeControl } from './components/TimeControl';
import { useEntryForm } from './hooks/useEntryForm';
import { useRowsInView } from './hooks/useRowsInView';

function EntryForm({ start }: { start: FormStart }): ReactElement {
  const { edited } = start;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const nameRef = useRef<TextInput>(null);
  const { form, exit, additions, save, saveAndStay, add, undoLast, move } = useEntryForm(start, {
    showTime: () => scrollRef.current?.scrollTo({ y: 0 }),
    focusName: () => nameRef.current?.focus(),
  });
  const { onScrollLayout, onNameLayout } = useRowsInView(form, scrollRef, nameRef);
  const { finish } = exit;

  // Apart from the layout, so that the start and end of a save redraw none of it.
  const fields = (
    <>
      <TimeControl form={form} />
      <MealControl form={form} />
      <FoodFields
        form={form}
        nameRef={nameRef}
        onSubmit={save}
        onAdd={edited ? undefined : add}
        onNameLayout={onNameLayout}
        besideName={<StarToggle form={form} />}
        belowList={<AddedLine additions={additions} onUndo={undoLast} />}
      />
      {edited && <FollowChip form={form} />}
      {edited && <DeleteButton entry={edited} finish={finish} />}
      {move && <MoveDialog {...move} />}
    </>
  );
  return (
    <FormLayout
      title={edited ? 'Edit entry' : 'Add entry'}
      exit={exit}
      onSave={save}
      onSaveAndStay={edited ? undefined : saveAndStay}
      scrollRef={scrollRef}
      onScrollLayout={onScrollLayout}
    >
      {fields}
    </FormLayout>
  );
}

/** Until it is opened, it is an empty form that was drawn ahead and follows the clock. */
export function EntryScreen({ route }: NativeStackScreenProps<RootRoutes, 'Entry'>): ReactElement {
  // A quick tap on a second row changes the params, but the form stays with the first.
  const [opened, setOpened] = useState<FormStart>();
  if (useIsFocused() && !opened) setOpened(route.params);
  // Its rows must not outlive "Delete all data".
  const erasures = useJournal((journal) => journal.erasures);
  return <EntryForm key={erasures} start={opened ?? {}} />;
}
