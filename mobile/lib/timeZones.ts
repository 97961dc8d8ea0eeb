export const zoneLabel = (zone: string): string => zone.replaceAll('_', ' ');
