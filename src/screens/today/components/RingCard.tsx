import { useNavigation } from '@react-navigation/native';
import { Surface } from 'heroui-native/surface';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountingText } from '@/components/CountingText';
import { PillButton } from '@/components/PillButton';
import { useIsLargeText } from '@/components/useIsLargeText';
import { progressOf } from '@/lib/stats';
import { useSettings } from '@/stores/settings.store';

import { RingArc } from './RingArc';

function Eaten({ total, caption }: { total: number; caption: string }): ReactElement {
  const size = useIsLargeText() ? 'text-3xl' : 'text-5xl';
  return (
    <>
      <CountingText
        kind="figure"
        value={total}
        maxFontSizeMultiplier={2.4}
        className={`${size} leading-tight`}
      />
      <AppText kind="note" className="text-center text-base tabular-nums">
        {caption}
      </AppText>
    </>
  );
}

function Ring({ total, target }: { total: number; target: number }): ReactElement {
  const isLargeText = useIsLargeText();
  const progress = progressOf(total, target);
  return (
    <View
      accessible
      role="img"
      aria-label={`${total} of ${target} kcal eaten, ${progress.balance}`}
      className="w-full items-center"
    >
      <RingArc {...progress} />
      <View
        className={`items-center ${isLargeText ? 'mt-2' : 'absolute inset-0 justify-center pt-7'}`}
      >
        <Eaten total={total} caption={`/ ${target} kcal`} />
        <AppText
          kind="strong"
          className={`mt-3 text-center font-semibold tabular-nums ${progress.isOver ? 'text-warning' : ''}`}
        >
          {progress.balance}
        </AppText>
      </View>
    </View>
  );
}

function NoTarget({ total }: { total: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <View accessible role="img" aria-label={`${total} kcal eaten today`} className="items-center">
        <Eaten total={total} caption="kcal today" />
      </View>
      <PillButton
        label="Set a daily target"
        variant="secondary"
        className="max-w-full"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Settings', params: { focusTarget: true } })
        }
      />
    </>
  );
}

export function RingCard({ total }: { total: number }): ReactElement {
  const target = useSettings((settings) => settings.dailyTarget);
  return (
    <Surface className="items-center gap-4 py-5">
      {target === null ? <NoTarget total={total} /> : <Ring total={total} target={target} />}
    </Surface>
  );
}
