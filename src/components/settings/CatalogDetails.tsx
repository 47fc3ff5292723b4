import type { ReactNode } from 'react';

import type { CatalogInfo } from '@/catalog/types';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { HeroCard, HeroFigure, HeroStats } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatCount } from '@/domain/numbers';

function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

export function CatalogDetails({ info }: { info: CatalogInfo }): ReactNode {
  const edition = info.edition === 'starter' ? ' · starter edition' : '';
  return (
    <>
      <HeroCard>
        <AppText variant="caption" color="heroTextSecondary">
          {`Version ${info.dbVersion}${edition} · on this phone`}
        </AppText>
        <HeroFigure value={formatInteger(info.foodCount)} unit="foods" />
        <HeroStats
          stats={[
            { label: 'Brands', value: formatInteger(info.brandCount) },
            { label: 'Restaurants', value: formatInteger(info.restaurantCount) },
            { label: 'Barcodes', value: formatInteger(info.barcodeCount) },
          ]}
        />
      </HeroCard>
      <Notice>
        The database works offline and is refreshed with app updates. An update never changes what
        you have already logged.
      </Notice>
      <SectionLabel>Sources</SectionLabel>
      <RowCard>
        {info.sources.map(({ name, publisher, terms, foodCount }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={`${publisher} · ${formatCount(foodCount, 'food')}\n${terms}`}
          />
        ))}
      </RowCard>
    </>
  );
}
