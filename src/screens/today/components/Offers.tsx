import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { repeatMeal } from '@/actions/log.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { tellingNames, type Offer } from '@/lib/repeat';
import { missingNote, totalOf } from '@/lib/stats';
import { dayNameInSentence } from '@/lib/time/labels';
import type { MealType } from '@/types/journal.types';
import type { Calendar, DayKey } from '@/types/time.types';

const SIDE_BY_SIDE = 3;
const [LETTER_WIDTH, TILE_MARGIN, WIDEST] = [8, 32, 280];

/** Room for the longest word, which would otherwise be broken. A phone has no `min-content`. */
function leastWidth(text: string, fontScale: number): number {
  const letters = Math.max(...text.split(/[\s,]/).map((word) => word.length));
  return Math.min(letters * LETTER_WIDTH * fontScale + TILE_MARGIN, WIDEST);
}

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
  const { fontScale } = useWindowDimensions();
  const total = totalOf(offer.foods);
  const isLeftovers = offer.mealType !== mealType;
  const title = `Repeat ${mealType}`;
  const names = tellingNames(offer, offers).join(', ');
  const energy = total.kcal === null ? [] : [`${total.kcal} kcal`];
  const missing = total.kcal === null ? null : missingNote(total);
  const origin = `from ${isLeftovers ? offer.mealType : dayNameInSentence(offer.day, calendar)}`;

  return (
    <Tap
      // In the order in which it is written, so that voice control can match it.
      aria-label={[title, names, missing, ...energy, origin].filter(Boolean).join(', ')}
      isOnce
      onPress={() => void repeatMeal(offer.foods, mealType, day)}
      className={`gap-0.5 rounded-3xl border border-dashed border-outline py-2.5 ${isWide ? 'w-full px-4' : 'grow basis-1/4 pr-1.5 pl-3'}`}
      style={{ minWidth: leastWidth(names, fontScale) }}
    >
      {offers.length === 1 && (
        <AppText kind="label" className="text-accent">
          {title}
        </AppText>
      )}
      <AppText kind="note" numberOfLines={isWide ? 2 : 3} className="grow text-foreground">
        {names}
      </AppText>
      {missing ? <AppText kind="caption">{missing}</AppText> : null}
      <View className="min-h-4 flex-row items-center gap-1">
        <Icon of={Repeat} tone="accent" size={12} />
        <AppText kind="caption" className="shrink font-medium text-accent">
          {(isWide || isLeftovers ? [...energy, origin] : energy).join(' · ')}
        </AppText>
      </View>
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
