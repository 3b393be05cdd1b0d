import { parseTypedBbl } from './parse-typed-bbl';
import type { SourcePlan } from './search-plan';

const ZIP_LENGTH = 5;
const MIN_NAME_LENGTH = 3;
const CROSS_STREETS_PATTERN =
  /\b(st|street|ave?|avenue|broadway|blvd)\.? (and|&|at) |\S (and|&|at) .*\b(st|street|ave?|avenue|broadway|blvd)\b/i;

interface NoResultsText {
  title: string;
  message: string;
}

function describeUnknownNumber(text: string): NoResultsText {
  if (text.length < ZIP_LENGTH)
    return { title: 'Keep typing', message: 'Add the street, or finish the ZIP code.' };
  if (/^\d{6,8}$|^\d{10,}$/.test(text)) {
    return {
      title: 'No match for this number',
      message: 'A ZIP code has 5 digits and a tax lot number (BBL) has 10.',
    };
  }
  return {
    title: 'No report for this ZIP code',
    message: 'Reports cover the city’s residential ZIP codes. For an address, add the street.',
  };
}

/** Says why no source of `plan` has a result, and what to type instead. */
export function describeNoResults({ text, sources, isCompleteAddress }: SourcePlan): NoResultsText {
  if (parseTypedBbl(text) !== null) {
    return {
      title: 'No such tax lot',
      message: 'The city lists no tax lot with this number. For a condo unit, search for its street address.',
    };
  }
  if (isCompleteAddress)
    return { title: 'No exact match', message: 'Check the house number and street, or add the borough.' };
  if (sources.includes('zip')) return describeUnknownNumber(text);
  if (sources[0] === 'school')
    return {
      title: 'No school found',
      message: 'Only public schools are listed. Try its number or part of its name.',
    };
  if (sources[0] === 'landlord')
    return {
      title: 'No landlord found',
      message: 'Try fewer words, or open one of their buildings and see its owner.',
    };
  if (CROSS_STREETS_PATTERN.test(text))
    return {
      title: 'Add a house number',
      message: 'A report is about one building, so cross streets aren’t enough.',
    };
  return {
    title: text.length < MIN_NAME_LENGTH ? 'Keep typing' : 'No results',
    message: 'Try an address, ZIP code, neighborhood, restaurant, school or landlord.',
  };
}
