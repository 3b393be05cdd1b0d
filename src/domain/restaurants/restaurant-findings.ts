// The health department reassigns its violation codes, so titles follow the wording. The first match applies.
const FINDING_TITLES: [RegExp, string][] = [
  [/^(evidence of|live) rats/i, 'Signs of rats'],
  [/^(evidence of|live) mice/i, 'Signs of mice'],
  [/^live roaches/i, 'Live roaches'],
  [/^filth flies/i, 'Flies'],
  [/harborage|vermin proof|attract rodents/i, 'Conditions that attract pests'],
  [/^pesticide/i, 'Pesticides or chemicals misused'],
  [/^hot (TCS )?food/i, 'Hot food not kept hot enough'],
  [/^cold (TCS )?food/i, 'Cold food not kept cold enough'],
  [/not cooled/i, 'Cooked food cooled too slowly'],
  [/not (cooked|reheated)/i, 'Food undercooked'],
  [/^thawing/i, 'Food thawed improperly'],
  [/unapproved or unknown source/i, 'Food from an unapproved source'],
  [/adulterated/i, 'Contaminated food'],
  [/not protected from potential source/i, 'Food or supplies exposed to contamination'],
  [/food protection certificate/i, 'No certified food supervisor'],
  [/thermometer/i, 'Thermometer missing or inaccurate'],
  [/^(no )?hand ?washing facilit/i, 'No proper handwashing sink'],
  [/bare hand|does not wash hands/i, 'Food handled with bare or unwashed hands'],
  [/^personal cleanliness/i, 'Poor staff hygiene'],
  [/^tobacco/i, 'Smoking, eating or drinking in a food area'],
  [/^non-food contact|does not touch food/i, 'Surfaces or equipment hard to keep clean'],
  [/food contact surface.*washed/i, 'Food surfaces not sanitized'],
  [/food contact surface/i, 'Food surfaces in poor condition'],
  [/^sanitized equipment/i, 'Utensils stored improperly'],
  [/^wiping cloths/i, 'Wiping cloths not sanitized'],
  [/^dishwashing|proper sanitization/i, 'Dishes not washed properly'],
  [/^single service/i, 'Disposable items reused or exposed'],
  [/hot holding, cold storage|refrigerated or hot holding equipment/i, 'Too little hot or cold storage'],
  [/siphonage|back-?flow|^sewage/i, 'Plumbing or drainage problem'],
  [/^toilet facilit/i, 'Restroom not maintained'],
  [/^garbage/i, 'Garbage stored improperly'],
  [/ventilation/i, 'Poor ventilation'],
  [/letter grade/i, 'Grade card not posted'],
  [/not (conspicuously )?posted|failure to post/i, 'Required sign not posted'],
];

/** Returns a plain-language title for the city's wording of a finding, or null when no rule covers it. */
export function findFindingTitle(text: string): string | null {
  return FINDING_TITLES.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}
