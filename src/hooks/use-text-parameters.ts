import { useRoute } from 'expo-router';
import { z } from 'zod';

const textSchema = z.string().optional();

/**
 * Returns the route's free-text parameters, or null when one of `names` is repeated. `useLocalSearchParams` would
 * decode each value a second time, which breaks a shared URL that holds "%20" or "%23".
 */
export function useTextParameters<Name extends string>(
  ...names: [Name, ...Name[]]
): Partial<Record<Name, string>> | null {
  const { params = {} } = useRoute();
  const entries = Object.entries(params).filter(([key]) => names.some((name) => name === key));
  return z.partialRecord(z.enum(names), textSchema).safeParse(Object.fromEntries(entries)).data ?? null;
}
