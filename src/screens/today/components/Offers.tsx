import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { repeatMeal } from '@/actions/log.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { tellingNames, type Offer } from '@/lib/repeat';
import { totalOf } from '@/lib/stats';
import { dayNameInSentence } from '@/lib/time/labels';
import type { MealType } from '@/types/journal.types';
import type { Calendar, DayKey } from '@/types/time.types';

const SIDE_BY_SIDE = 3;

interface OffersProps {
  offers: Offer[];
  /** The meal and the day that a tap logs to. */
  mealType: MealType;
  day: DayKey;
  calendar: Calendar;
}

/** Outlined and muted, so that it is never taken for something that is logged. */
function OfferTile({
  offer,
  isWide,
  ...props
}: OffersProps & { offer: Offer; isWide: boolean }): ReactElement {
  const { offers, mealType, day, calendar } = props;
  const { kcal } = totalOf(offer.foods);
  const energy = kcal === null ? [] : [`${kcal} kcal`];
  const when = dayNameInSentence(offer.day, calendar);
  const [brief, title, origin] =
    offer.mealType === mealType
      ? ['Repeat', `Repeat ${when}`, when]
      : ['Leftovers', `Leftovers from ${offer.mealType}`, `${offer.mealType} ${when}`];
  const names = offer.foods.map(({ name }) => name);

  return (
    <Tap
      aria-label={[`Repeat ${mealType}`, ...names, ...energy, `from ${origin}`].join(', ')}
      isOnce
      onPress={() => void repeatMeal(offer.foods, mealType, day)}
      className={`gap-0.5 rounded-3xl border border-dashed border-outline py-2.5 ${isWide ? 'w-full px-4' : 'grow basis-1/4 pr-1.5 pl-3'}`}
    >
      <View className="flex-row items-center gap-1.5">
        {isWide && <Icon of={Repeat} tone="accent" size={14} />}
        <AppText kind="label" className="shrink text-accent">
          {isWide ? [title, ...energy].join(' · ') : brief}
        </AppText>
      </View>
      <AppText kind="note" numberOfLines={2} className="grow text-foreground">
        {tellingNames(offer, offers).join(', ')}
      </AppText>
      {!isWide && kcal !== null && (
        <AppText kind="caption" className="tabular-nums">
          {energy}
        </AppText>
      )}
    </Tap>
  );
}

export function Offers(props: OffersProps): ReactElement {
  const isStacked = useIsLargeText() || props.offers.length === 1;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {props.offers.map((offer, place) => (
        <OfferTile
          key={place}
          {...props}
          offer={offer}
          isWide={isStacked || place >= SIDE_BY_SIDE}
        />
      ))}
    </View>
  );
}
