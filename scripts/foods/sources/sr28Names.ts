import { readCurationTable } from '../readTable';
import type { SourceFood, Vendor } from '../sourceFood';
import { capitalizeProperNames, normalizeText, toSentenceCase, toTitleCase } from '../text/casing';
import { createProductName } from '../text/productName';
import { createBrand, findLeadingVendor, getVendorKey, listVendorKeys } from '../vendorNames';

/** Leading segments that only file a food under a heading. */
const HEADING =
  /^(alcoholic beverages?|beverages?|candies|crustaceans|finfish|fish|game meat|melons|mollusks|nuts|seeds|snacks?|spices|leavening agents|frozen novelties|formulated bar), /i;
const READY_TO_EAT_CEREAL = /^cereals ready-to-eat, /i;
const COMMODITY_NOTE = / ?\((includes|may contain|may have been)[^)]*\)/gi;
const PARENT_COMPANY =
  /\b(MARS SNACKFOOD US|M&M MARS|THE COCA-COLA COMPANY|PEPSICO QUAKER|QUAKER OATS(?=, GATORADE)|UNILEVER|FRITOLAY|KRAFT FOODS(?=, [A-Z])|MCKEE BAKING|INTERSTATE BRANDS CORP|GEORGE WESTON BAKERIES|CONTINENTAL MILLS|HAIN CELESTIAL GROUP), /;
/** SR28 prints brand names, and nothing else but these abbreviations, in capitals. */
const CAPITALIZED_PHRASE =
  /\b(?!(?:USDA|BBQ|USA|DHA|ARA|NFS|NFSMI|NLEA|RTE|RTF|EMI|TSUNOMATA|KAMUT|VPP)\b)[A-Z][A-Z'.&-]{2,}(?: (?:[A-Z][A-Z'.&-]+|&)(?![a-z]))*(?![a-z])/;

function createPlainName(description: string): string {
  const name = description
    .replace(HEADING, '')
    .replace(READY_TO_EAT_CEREAL, 'Cereal, ')
    .replace(/^carbonated( beverage)?, /i, 'Soda, ')
    .replace(/^babyfood\b/i, 'Baby food')
    .replace(/^fast foods?, (?:pizza chain, )?(.*)$/i, '$1, fast food')
    .replace(/^restaurant, ([^,]+), (.*)$/i, '$2, $1 restaurant')
    .replace(/, broilers? or fryers/, '');
  return capitalizeProperNames(name);
}

/** Brands that the capitals in a description do not delimit, such as "3 MUSKETEERS". */
const IRREGULAR_BRANDS = readCurationTable('sr28Brands.csv', ['phrase', 'brand']);

function findBrand(text: string): Vendor | null {
  const irregular = IRREGULAR_BRANDS.find(({ phrase }) => text.includes(phrase));
  if (irregular) return createBrand(irregular.brand);
  const phrase = CAPITALIZED_PHRASE.exec(text);
  if (!phrase) return null;
  return (
    findLeadingVendor('brand', text.slice(phrase.index))?.vendor ??
    createBrand(toTitleCase(phrase[0]))
  );
}

/** Splits an SR28 description into a display name and the brand or chain that it mentions. */
export function parseSr28Description(
  publishedDescription: string,
): Pick<SourceFood, 'name' | 'vendor'> {
  const description = normalizeText(publishedDescription.replace(COMMODITY_NOTE, ''));
  const text = description.replace(HEADING, '').replace(PARENT_COMPANY, '');
  const chain = /^\S*[A-Z][A-Z.]/.test(text) ? findLeadingVendor('restaurant', text) : undefined;
  if (chain) return { vendor: chain.vendor, name: toSentenceCase(normalizeText(chain.rest)) };

  const brand = findBrand(text);
  if (!brand) return { vendor: null, name: createPlainName(description) };

  const brandKeys = listVendorKeys(brand);
  const segments = text.replace(READY_TO_EAT_CEREAL, '').split(', ');
  const productSegments = segments.filter((segment) => !brandKeys.includes(getVendorKey(segment)));
  const product = (productSegments.length > 0 ? productSegments : segments).join(', ');
  return { vendor: brand, name: createProductName(product, brandKeys) };
}
