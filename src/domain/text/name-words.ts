import { createWordSet } from '../collections';

// Lower-case words that mark text as the name of a school, a company or a restaurant.

export const SCHOOL_WORDS = createWordSet('school academy elementary charter prep');
export const COMPANY_WORDS = createWordSet('holdings management properties equities partners');
export const FOOD_WORDS = createWordSet(
  'pizza pizzeria cafe restaurant deli grill bakery diner kitchen bar coffee sushi burger burgers bagel bagels ' +
    'tacos noodle noodles ramen chicken steakhouse bistro tavern pub lounge hotel',
);

export function isNameWord(word: string): boolean {
  return [SCHOOL_WORDS, COMPANY_WORDS, FOOD_WORDS].some((words) => words.has(word.toLowerCase()));
}
