import type { ReactElement } from 'react';
import { Badge } from '@/components/Kit/Badge';

export function SandboxBadge(): ReactElement {
  return <Badge label="Sandbox" icon="flask-outline" tone="warning" />;
}
