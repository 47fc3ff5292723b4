import type { ReactNode } from 'react';

import { QuickAddForm } from '@/components/serving/QuickAddForm';

export default function QuickAddRoute(): ReactNode {
  return <QuickAddForm />;
}
