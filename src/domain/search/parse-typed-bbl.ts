import { BOROUGHS, joinBbl, parseBbl, type Bbl } from '../bbl';
import { foldText } from '../text/fold-text';

const BOROUGH_ABBREVIATIONS = ['mn', 'bx', 'bk', 'qn', 'si'];
const SEPARATED_PATTERN = /^([1-5])(?: ?[-/.,] ?| )(\d{1,5})(?: ?[-/.,] ?| )(\d{1,4})$/;

function findBoroughCode(text: string): number {
  const name = text.replace(/\b(borough|boro|the)\b|[^a-z\d ]/g, '').trim();
  const namedIndex = BOROUGHS.findIndex(
    (borough, index) => name.includes(borough.toLowerCase()) || name === BOROUGH_ABBREVIATIONS[index],
  );
  return namedIndex >= 0 ? namedIndex + 1 : Number(name);
}

/** Reads "3012340056", "3-01234-0056", "BBL 3/1234/56" and "Brooklyn, block 1234, lot 56". */
export function parseTypedBbl(text: string): Bbl | null {
  const value = foldText(text).replace(/^bbl\W*/, '');
  const separated = SEPARATED_PATTERN.exec(value);
  if (separated)
    return joinBbl({
      boroughCode: Number(separated[1]),
      block: Number(separated[2]),
      lot: Number(separated[3]),
    });
  const labeled = /^(.*)\bblock\W*(\d{1,5})\W*lot\W*(\d{1,4})\b(.*)$/.exec(value);
  if (labeled) {
    const boroughCode = findBoroughCode(`${labeled[1]} ${labeled[4]}`);
    return joinBbl({ boroughCode, block: Number(labeled[2]), lot: Number(labeled[3]) });
  }
  return parseBbl(value.replace(/\.0*$/, ''));
}
