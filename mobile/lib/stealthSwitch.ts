import type { IconName } from '@/components/Kit/Icon';

export function stealthSwitchOf(stealth: boolean): { icon: IconName; label: string } {
  return stealth
    ? { icon: 'eye-off-outline', label: 'Turn Stealth off' }
    : { icon: 'eye-outline', label: 'Turn Stealth on' };
}
