/** One value for each of the two compared buildings. */
export type Pair<Value> = readonly [first: Value, second: Value];

export const SIDES = [0, 1] as const;
export type Side = (typeof SIDES)[number];

export function getOtherSide(side: Side): Side {
  return side === 0 ? 1 : 0;
}

export function mapPair<Value, Result>(
  pair: Pair<Value>,
  mapValue: (value: Value, side: Side) => Result,
): Pair<Result> {
  return [mapValue(pair[0], 0), mapValue(pair[1], 1)];
}
