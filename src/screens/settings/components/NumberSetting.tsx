import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps } from '@/components/Field';
import { PillButton } from '@/components/PillButton';
import type { Parsed } from '@/lib/validation';
import { showNotice } from '@/stores/notice.store';

interface NumberSettingProps<Value> extends Pick<
  FieldProps,
  'label' | 'hint' | 'placeholder' | 'ref'
> {
  value: Value;
  parse: (text: string) => Parsed<Value>;
  /** Resolves to whether it was stored. */
  onSave: (value: Value) => Promise<boolean>;
}

/** Saves when the user is done, never while typing: 10001 passes through the valid 1000. */
export function NumberSetting<Value extends number | null>({
  value,
  parse,
  onSave,
  ...field
}: NumberSettingProps<Value>): ReactElement {
  const navigation = useNavigation();
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);

  const save = (): void => {
    if (!draft) return;
    const parsed = parse(draft.text);
    if (!parsed.ok) return setDraft({ ...draft, error: parsed.message });
    void onSave(parsed.value).then((isStored) => {
      if (isStored) setDraft((latest) => (latest === draft ? null : latest));
    });
  };
  const leave = useEffectEvent((): void => {
    const parsed = draft && parse(draft.text);
    // On a phone, a field can keep its focus while the user leaves the tab.
    if (!parsed || parsed.ok) return save();
    setDraft(null);
    showNotice({ topic: field.label, message: `Not saved. ${parsed.message}`, isError: true });
  });
  useEffect(() => navigation.addListener('blur', () => leave()), [navigation]);

  const saveAndClose = (): void => {
    save();
    Keyboard.dismiss();
  };

  return (
    <View className="pt-2 pb-3">
      <Field
        {...field}
        isOnCard
        value={draft?.text ?? String(value ?? '')}
        error={draft?.error}
        onChangeText={(text) => setDraft({ text })}
        onBlur={save}
        onSubmitEditing={save}
        inputMode="numeric"
        returnKeyType="done"
        beside={draft && <PillButton label="Save" onPress={saveAndClose} />}
      />
    </View>
  );
}
