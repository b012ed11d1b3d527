import { Dialog } from 'heroui-native/dialog';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';

import { useTapGuard } from '@/hooks/useTapGuard';

import { PillButton, type PillButtonProps } from '../PillButton';
import { DialogWindow } from './DialogWindow';

/** After heroui's own keyframes, the browser build of reanimated moves the dialog off centre. */
const FADE = { entering: FadeIn.duration(150), exiting: FadeOut.duration(100) };

interface ChoiceDialogProps {
  title: string;
  note: string;
  /** Each closes the dialog before it runs. */
  choices: PillButtonProps[];
  closeLabel: string;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function ChoiceDialog({
  title,
  note,
  choices,
  closeLabel,
  onClose,
}: ChoiceDialogProps): ReactElement {
  const counts = useTapGuard();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog isOpen onOpenChange={onClose} className="absolute">
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <DialogWindow title={title} onClose={onClose}>
          <Dialog.Overlay
            accessible={false}
            tabIndex={-1}
            isCloseOnPress={false}
            onPress={(event) => counts(event) && onClose()}
          />
          <View
            pointerEvents="box-none"
            className="w-full max-w-[420px] flex-1 justify-center self-center p-4"
          >
            <Dialog.Content
              animation={FADE}
              isSwipeable={false}
              background={null}
              onAccessibilityEscape={onClose}
            >
              <ScrollView className="max-h-[75vh]" contentContainerClassName="gap-2">
                <Dialog.Title className="font-semibold">{title}</Dialog.Title>
                <Dialog.Description className="mb-2">{note}</Dialog.Description>
                {choices.map(({ onPress, ...choice }) => (
                  <PillButton
                    key={choice.label}
                    {...choice}
                    onPress={() => {
                      onClose();
                      onPress();
                    }}
                  />
                ))}
                <PillButton label={closeLabel} variant="tertiary" onPress={onClose} />
              </ScrollView>
            </Dialog.Content>
          </View>
        </DialogWindow>
      </Dialog.Portal>
    </Dialog>
  );
}
