import type { ReactNode } from 'react';

import { ScanScreen } from '@/components/scanner/scan-screen';

export default function ScanRoute(): ReactNode {
  return <ScanScreen />;
}
