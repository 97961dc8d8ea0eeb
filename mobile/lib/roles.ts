import type { Role } from '@family-office/core/schemas/portfolios';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };
