import type { Catalog } from '@/catalog/types';

import { listFailedQueries, readCases } from './relevance/evaluateCases';

export interface CheckResult {
  description: string;
  hasPassed: boolean;
}

const MIN_COUNTS = { foodCount: 450_000, brandCount: 20_000, restaurantCount: 500 };
const MAX_SIZE_BYTES = 90_000_000;
/** The share of each set in `relevance/` that must pass. */
const MIN_PASS_RATES = { regression: 1, core: 0.95, extended: 0.95, heldOut: 0.95 };

const HOSTILE_QUERIES = ['"', '*', 'AND', 'NEAR(', '🍎', 'a '.repeat(5000), 'x'.repeat(10_000)];
/** A can of Diet Coke as UPC-E, UPC-A, EAN-13 and GTIN-14. */
const BARCODE_FORMS = ['04965802', '049000006582', '0049000006582', '00049000006582'];

async function checkRelevance(
  catalog: Catalog,
  setName: string,
  minPassRate: number,
): Promise<CheckResult> {
  const cases = readCases(setName);
  const failedQueries = await listFailedQueries(catalog, cases);
  const passCount = cases.length - failedQueries.length;
  const failures = failedQueries.length > 0 ? `; missed: ${failedQueries.join(', ')}` : '';
  return {
    description: `${setName} cases: ${passCount} of ${cases.length}, at least ${minPassRate * 100}%${failures}`,
    hasPassed: passCount >= cases.length * minPassRate,
  };
}

async function checkHostileQueries(catalog: Catalog): Promise<CheckResult> {
  const outcomes = await Promise.allSettled(
    HOSTILE_QUERIES.map((query) => catalog.searchFoods({ query })),
  );
  return {
    description: 'query syntax, an emoji and 10,000 characters raise no error',
    hasPassed: outcomes.every(({ status }) => status === 'fulfilled'),
  };
}

async function checkBarcodeForms(catalog: Catalog): Promise<CheckResult> {
  const pages = await Promise.all(BARCODE_FORMS.map((query) => catalog.searchFoods({ query })));
  const ids = new Set(pages.map(({ foods }) => foods[0]?.id));
  return {
    description: 'the four forms of one barcode find the same food',
    hasPassed: ids.size === 1 && !ids.has(undefined),
  };
}

/** Checks what a store build requires of `catalog`, whose file has `sizeBytes`. */
export async function checkTargets(catalog: Catalog, sizeBytes: number): Promise<CheckResult[]> {
  const info = await catalog.getInfo();
  const countNames = Object.keys(MIN_COUNTS) as (keyof typeof MIN_COUNTS)[];
  return [
    { description: `edition: ${info.edition}, must be full`, hasPassed: info.edition === 'full' },
    ...countNames.map((name) => ({
      description: `${name}: ${info[name]}, at least ${MIN_COUNTS[name]}`,
      hasPassed: info[name] >= MIN_COUNTS[name],
    })),
    {
      description: `sizeBytes: ${sizeBytes}, at most ${MAX_SIZE_BYTES}`,
      hasPassed: sizeBytes <= MAX_SIZE_BYTES,
    },
    ...(await Promise.all(
      Object.entries(MIN_PASS_RATES).map(([setName, rate]) =>
        checkRelevance(catalog, setName, rate),
      ),
    )),
    await checkHostileQueries(catalog),
    await checkBarcodeForms(catalog),
  ];
}
