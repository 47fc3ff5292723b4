import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { FoodTarget } from '@/components/food/navigation';
import { BarcodeScanner } from '@/components/scan/BarcodeScanner';

export default function ScanRoute(): ReactNode {
  const { target = 'diary' } = useLocalSearchParams<{ target?: FoodTarget }>();
  return <BarcodeScanner target={target} />;
}
