import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormLayout } from '@/layouts/Form.layout';
import type { RootRoutes } from '@/types/routes.types';

import { EntryFields } from './components/EntryFields';
import { useEntryForm } from './hooks/useEntryForm';

export function EntryScreen({ route }: NativeStackScreenProps<RootRoutes, 'Entry'>): ReactElement {
  // A quick tap on a second row changes the params, but the form stays with the first.
  const [start] = useState(route.params);
  const { edited } = start;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const nameRef = useRef<TextInput>(null);
  const { form, exit, save, saveAndStay } = useEntryForm(start, {
    showTime: () => scrollRef.current?.scrollTo({ y: 0 }),
    focusName: () => nameRef.current?.focus(),
  });

  return (
    <FormLayout
      title={edited ? 'Edit entry' : 'Add entry'}
      exit={exit}
      onSave={save}
      onSaveAndStay={edited ? undefined : saveAndStay}
      scrollRef={scrollRef}
    >
      <EntryFields
        form={form}
        edited={edited}
        nameRef={nameRef}
        onSubmit={save}
        finish={exit.finish}
      />
    </FormLayout>
  );
}
