import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, View, type TextInput, type ViewProps } from 'react-native';

import type { Part } from '@/lib/form/marking';
import type { Row } from '@/types/form.types';
import type { Span } from '@/types/line.types';

import { CalorieFields } from './CalorieFields';
import { FoodList } from './FoodList';
import { FormField } from './FormField';
import { useFormPart } from './formStore';
import { Measures } from './Measures';
import { PortionField } from './PortionField';
import { selectText } from './selectText';
import type { FoodForm } from './useFoodForm';

export interface FoodFieldsProps {
  form: FoodForm;
  nameRef: RefObject<TextInput | null>;
  onSubmit: () => void;
  /** Gives each row a "+". */
  onAdd?: (row: Row) => void;
  /** Of Name together with its list. */
  onNameLayout?: ViewProps['onLayout'];
  besideName?: ReactNode;
  belowList?: ReactNode;
}

/** Whether it says more than a name, so that there is something to save or to refuse. */
function saysAmount({ reading, row }: Part): boolean {
  return (
    !reading || row !== undefined || (reading.amount !== null && reading.amount.kind !== 'bare')
  );
}

export function FoodFields({
  form,
  nameRef,
  onSubmit,
  onAdd,
  onNameLayout,
  besideName,
  belowList,
}: FoodFieldsProps): ReactElement {
  const isListOpen = useFormPart(form, ({ state }) => state.food.list !== 'closed');
  // Focused directly: the form's setFocus waits a turn, and fast typing would go astray.
  const portionRef = useRef<TextInput>(null);
  const caloriesRef = useRef<TextInput>(null);

  const isNew = !form.store.getInitialState().state.saved;
  const isShown = useIsFocused();
  // A phone's autoFocus waits until a form that was drawn ahead is shown. A browser's does not.
  useLayoutEffect(() => {
    if (Platform.OS === 'web' && isNew && isShown) nameRef.current?.focus();
  }, [isNew, isShown, nameRef]);

  const leaveName = (): void => {
    if (form.store.getState().parts.some(saysAmount)) onSubmit();
    else portionRef.current?.focus();
  };
  const selectInName = ({ start, end }: Span): void => {
    nameRef.current?.focus();
    if (nameRef.current) selectText(nameRef.current, start, end);
  };

  return (
    <>
      <View className="gap-2" onLayout={onNameLayout}>
        <FormField
          // An input that was drawn ahead with autoFocus would raise the keyboard for a stored food.
          key={String(isNew)}
          form={form}
          name="name"
          inputRef={nameRef}
          label="Name"
          placeholder="What did you eat?"
          autoFocus={isNew}
          // On iOS, a pending correction would overwrite a picked row.
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={leaveName}
          beside={besideName}
        />
        {isListOpen ? (
          <FoodList form={form} onAdd={onAdd} onSelect={selectInName} />
        ) : (
          <Measures form={form} />
        )}
      </View>
      {belowList}
      <PortionField
        form={form}
        inputRef={portionRef}
        onSubmitEditing={() => caloriesRef.current?.focus()}
      />
      <CalorieFields form={form} inputRef={caloriesRef} onSubmitEditing={onSubmit} />
    </>
  );
}
