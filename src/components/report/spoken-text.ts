import { DETAIL_SEPARATOR } from '../../domain/format';

export const EXPLANATION_HINT = 'Explains this figure';

/** Joins the parts that are present into the one utterance that a screen reader gives for a row. */
export function joinSpokenParts(...parts: (string | null | undefined | false)[]): string {
  return parts
    .flatMap((part) => (part ? [`${part.replace(/\.$/, '').replaceAll(DETAIL_SEPARATOR, ', ')}.`] : []))
    .join(' ');
}
