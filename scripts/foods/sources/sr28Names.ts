import type { SourceFood, Vendor } from '../sourceFood';
import { capitalizeFirstLetter, tidyText, toSentenceCase, toTitleCase } from '../text/casing';
import { createProductName, listLeadingPhrases } from '../text/productName';
import { createBrand, findWellKnownVendor, getVendorKey, listVendorKeys } from '../vendorNames';

/** Leading segments that only file a food under a heading. */
const HEADING =
  /^(alcoholic beverages?|beverages?|candies|crustaceans|finfish|fish|game meat|melons|mollusks|nuts|seeds|snacks?|spices|leavening agents|frozen novelties|formulated bar), /i;
const READY_TO_EAT_CEREAL = /^cereals ready-to-eat, /i;
const COMMODITY_NOTE = / ?\((includes|may contain|may have been)[^)]*\)/gi;
const PARENT_COMPANY =
  /\b(MARS SNACKFOOD US|M&M MARS|THE COCA-COLA COMPANY|PEPSICO QUAKER|QUAKER OATS(?=, GATORADE)|UNILEVER|FRITOLAY|KRAFT FOODS(?=, [A-Z])|MCKEE BAKING|INTERSTATE BRANDS CORP|GEORGE WESTON BAKERIES|CONTINENTAL MILLS|HAIN CELESTIAL GROUP), /;
/** SR28 prints brand names, and nothing else but these abbreviations, in capitals. */
const CAPITALIZED_PHRASE =
  /\b(?!(?:USDA|BBQ|USA|DHA|ARA|NFS|NFSMI|NLEA|RTE|RTF|EMI|TSUNOMATA|KAMUT)\b)[A-Z][A-Z'.&-]{2,}(?: (?:[A-Z][A-Z'.&-]+|&)(?![a-z]))*(?![a-z])/;

function createPlainName(description: string): string {
  const name = description
    .replace(HEADING, '')
    .replace(READY_TO_EAT_CEREAL, 'Cereal, ')
    .replace(/^babyfood\b/i, 'Baby food')
    .replace(/^fast foods?, (?:pizza chain, )?(.*)$/i, '$1, fast food')
    .replace(/^restaurant, ([^,]+), (.*)$/i, '$2, $1 restaurant')
    .replace(/, broilers? or fryers/, '');
  return capitalizeFirstLetter(name);
}

function findBrand(text: string, manufacturer: string): Vendor | null {
  const phrase = CAPITALIZED_PHRASE.exec(text);
  if (!phrase) return createBrand(manufacturer);
  const wellKnown = listLeadingPhrases(text.slice(phrase.index))
    .map(({ key }) => findWellKnownVendor('brand', key))
    .find((vendor) => vendor !== undefined);
  return wellKnown ?? createBrand(toTitleCase(phrase[0]));
}

/** Splits an SR28 description into a display name and the brand or chain that it mentions. */
export function parseSr28Description(
  publishedDescription: string,
  manufacturer: string,
): Pick<SourceFood, 'name' | 'vendor'> {
  const description = tidyText(publishedDescription.replace(COMMODITY_NOTE, ''));
  const chainMatch = listLeadingPhrases(description)
    .map(({ key, rest }) => ({ chain: findWellKnownVendor('restaurant', key), rest }))
    .find(({ chain }) => chain !== undefined);
  if (chainMatch?.chain && /^\S*[A-Z]\S*[A-Z]|^ON THE/.test(description)) {
    return { vendor: chainMatch.chain, name: toSentenceCase(tidyText(chainMatch.rest)) };
  }

  const text = description.replace(HEADING, '').replace(PARENT_COMPANY, '');
  const brand = findBrand(text, manufacturer);
  if (!brand) return { vendor: null, name: createPlainName(description) };

  const brandKeys = listVendorKeys(brand);
  const segments = text.replace(READY_TO_EAT_CEREAL, '').split(', ');
  const productSegments = segments.filter((segment) => !brandKeys.includes(getVendorKey(segment)));
  const product = (productSegments.length > 0 ? productSegments : segments).join(', ');
  return { vendor: brand, name: createProductName(product, brandKeys) };
}
