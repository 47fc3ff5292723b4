import { createVendorKey } from '@/catalog/format';
import { splitWords } from '@/domain/searchText';

import { memoize } from './collections';
import { readCurationTable, splitList } from './readTable';
import type { Vendor } from './sourceFood';
import { normalizeText } from './text/casing';
import { listLeadingPhrases } from './text/productName';

export interface WellKnownVendor extends Vendor {
  /** Other names that users type. */
  aliases: string[];
  /** The vendor keys of its name, its aliases and its other spellings in the sources. */
  keys: string[];
  /** 1 for the best-known brand or chain, falling towards 0. */
  popularity: number;
  /** The chain's best-known items, without their sizes. */
  signatureItems: string[];
}

const LEGAL_SUFFIX =
  /(?:[ ,]+(?:inc|incorporated|llc|l\.l\.c|ltd|limited|corp|corporation|(?<!& |and )co|(?<!& |and )company|l\.?p|gmbh|s\.a|s\.p\.a)\.?)+$/i;
const PLACEHOLDER_BRAND = /^(n\/?a|none|unbranded|no brand|not a branded item|generic|other|\W*)$/i;

export const getVendorKey = memoize((name) => createVendorKey(splitWords(name)));

function createWellKnownVendors(
  source: Vendor['source'],
  rows: { name: string; aliases: string; spellings?: string; signature_items?: string }[],
): WellKnownVendor[] {
  return rows.map(({ name, aliases, spellings = '', signature_items = '' }, index) => ({
    source,
    name,
    aliases: splitList(aliases),
    keys: [name, ...splitList(aliases), ...splitList(spellings)].map(getVendorKey),
    popularity: 1 - index / rows.length,
    signatureItems: splitList(signature_items),
  }));
}

export const CHAIN_ROWS = readCurationTable('wellKnownChains.csv', [
  'name',
  'menustat_name',
  'aliases',
  'signature_items',
]);

const WELL_KNOWN_VENDORS = new Map(
  [
    ...createWellKnownVendors('restaurant', CHAIN_ROWS),
    ...createWellKnownVendors(
      'brand',
      readCurationTable('wellKnownBrands.csv', ['name', 'aliases', 'spellings']),
    ),
  ].flatMap((vendor) => vendor.keys.map((key) => [`${vendor.source}:${key}`, vendor] as const)),
);

export function findWellKnownVendor(
  source: Vendor['source'],
  key: string,
): WellKnownVendor | undefined {
  return WELL_KNOWN_VENDORS.get(`${source}:${key}`);
}

/** Returns the well-known vendor that `text` starts with, and the text after its name. */
export function findLeadingVendor(
  source: Vendor['source'],
  text: string,
): { vendor: Vendor; rest: string } | undefined {
  for (const { key, rest } of listLeadingPhrases(text)) {
    const vendor = findWellKnownVendor(source, key);
    if (vendor) return { vendor, rest };
  }
  return undefined;
}

/** Returns the brand that a label's brand or company name stands for, or null for a placeholder. */
export const createBrand = memoize((publishedName): Vendor | null => {
  const name = normalizeText(
    normalizeText(publishedName).replace(LEGAL_SUFFIX, '').replace(/^!+/, ''),
  );
  const key = getVendorKey(name);
  if (key === '' || PLACEHOLDER_BRAND.test(name)) return null;
  return findWellKnownVendor('brand', key) ?? { source: 'brand', name };
});

/** Returns the vendor keys of all known spellings of `vendor`. */
export function listVendorKeys(vendor: Vendor): string[] {
  const key = getVendorKey(vendor.name);
  return findWellKnownVendor(vendor.source, key)?.keys ?? [key];
}
