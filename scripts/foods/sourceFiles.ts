import path from 'node:path';

export interface SourceFile {
  fileName: string;
  url: string;
  /** Absent for USDA's files, which it revises in place. The build checks their shape instead. */
  sha256?: string;
}

function createUsdaFile(baseUrl: string, fileName: string): SourceFile {
  return { fileName, url: baseUrl + encodeURIComponent(fileName) };
}

function createFnddsFile(title: string): SourceFile {
  return createUsdaFile(
    'https://www.ars.usda.gov/ARSUserFiles/80400530/apps/',
    `2021-2023 FNDDS At A Glance - ${title}.xlsx`,
  );
}

export const SOURCE_FILES = {
  fnddsFoods: createFnddsFile('Foods and Beverages'),
  fnddsNutrients: createFnddsFile('FNDDS Nutrient Values'),
  fnddsPortions: createFnddsFile('Portions and Weights'),
  branded: createUsdaFile(
    'https://fdc.nal.usda.gov/fdc-datasets/',
    'FoodData_Central_branded_food_csv_2026-04-30.zip',
  ),
  menuStat: {
    fileName: 'ms_annual_data_2022.xlsx',
    url: 'https://raw.githubusercontent.com/mansapatel111/ForwardNutrient/d714d8d541548ea5879453abba03b9d395121005/data/ms_annual_data_2022.xlsx',
    sha256: 'f06635e68368a47468f94a550fedc2c44591f657eb19028ccf03cb8b616e5ddb',
  },
  cfd: {
    fileName: 'menu_with_nutrition_scrape.csv',
    url: 'https://raw.githubusercontent.com/lxaw/ComprehensiveFoodDatabase/9c4509cdc786e60b7132c18b27a2c26ee70eabf3/web_scraping/menuwithnutrition/menu_with_nutrition_scrape.csv',
    sha256: '1738de867c947b59207f76317b41f30d57d1d6f3632c44d6abb4c0568ad4e329',
  },
} satisfies Record<string, SourceFile>;

/** Returns the directory that `foods:download` writes and `foods:build` reads. */
export function getDataDirectory(): string {
  return path.resolve(process.env.FOOD_DATA_DIRECTORY || path.join(__dirname, '../../food-data'));
}
