import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectStealth } from '@/store/session/selectors';
import { stealthChosen } from '@/store/session/slice';

export function useStealth(): { stealth: boolean; toggleStealth: () => void } {
  const dispatch = useAppDispatch();
  const stealth = useAppSelector(selectStealth);
  const toggleStealth = useCallback(() => void dispatch(stealthChosen(!stealth)), [dispatch, stealth]);
  return { stealth, toggleStealth };
}
