// Tells one dish, "ham and cheese sandwich", from two foods, "coffee and cheese sandwich".
import { wordKey } from '../words';

const FILLED =
  'sandwich|sarnie|butty|toastie|wrap|roll|bagel|baguette|panini|sub|croissant|muffin|burrito|' +
  'quesadilla|pie|pasty|quiche|tart|pizza|omelet|omelette|frittata|salad|soup|stew|casserole|' +
  'bake|curry|risotto|sauce|smoothie|crumble';
const NO_FILLING =
  'coffee|latte|cappuccino|tea|chai|juice|water|milk|coke|cola|soda|beer|wine|' +
  'chip|fry|crisp|toast|bread|rice|pasta|spaghetti|noodle|roti|chapati|naan|burger|lasagn[ae]';

const DISH = new RegExp(`^(?!(side|green|garden|mixed|caesar|greek|fruit) ).+ (${FILLED})$`);
const WHOLE_FOOD = new RegExp(`(^| )(${FILLED}|${NO_FILLING})$`);

/** Whether `left` and `right`, joined by "and", name one dish by its filling. */
export function isOneDish(left: string, right: string): boolean {
  return DISH.test(wordKey(right)) && !WHOLE_FOOD.test(wordKey(left));
}

const BARE_DISH =
  /^(sandwich|toastie|wrap|panini|sub|burrito|taco|pizza|omelet|omelette|smoothie)$/;

/** Whether `filling`, joined by "with", says what is in a dish whose figures include a filling. */
export function isFilledWith(dish: string, filling: string): boolean {
  return BARE_DISH.test(wordKey(dish)) && !WHOLE_FOOD.test(wordKey(filling));
}
