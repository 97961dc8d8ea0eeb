import type { NotificationPref, UpdateNotificationPref } from '@family-office/core/schemas/notificationPrefs';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { notifier } from '@/lib/device/notifications';
import type { Permission } from '@/lib/notifications/types';
import { selectNotificationPref, useGetNotificationPrefQuery } from '@/store/endpoints/notificationPrefs';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pushGateway } from '@/store/notifications/pushGateway';
import { useOnReturn } from './useOnReturn';
import { useWrite } from './useWrite';

interface ReportSettings {
  pref: NotificationPref | undefined;
  error: unknown;
  refetch: () => void;
  permission: Permission | undefined;
  save: (changes: UpdateNotificationPref) => void;
  /** Asks the system's permission first, and saves only if it is given. */
  allowAndSave: (changes: UpdateNotificationPref) => void;
}

export function useReportSettings(portfolioId: string): ReportSettings {
  const dispatch = useAppDispatch();
  const write = useWrite();
  const { error, refetch } = useGetNotificationPrefQuery(portfolioId);
  const pref = useAppSelector((state) => selectNotificationPref(state, portfolioId), shallowEqual);
  const [permission, setPermission] = useState<Permission>();
  const checkPermission = useCallback(() => void notifier.permission().then(setPermission), []);
  useEffect(checkPermission, [checkPermission]);
  useOnReturn(checkPermission);

  function save(body: UpdateNotificationPref): void {
    const path = `/notification-prefs?portfolioId=${portfolioId}`;
    void write({ method: 'PUT', path, body, resource: 'notificationPrefs', label: 'Report settings' });
  }

  async function allowAndSave(changes: UpdateNotificationPref): Promise<void> {
    const deviceToken = await dispatch(pushGateway()).register();
    setPermission(deviceToken ? 'granted' : 'denied');
    if (deviceToken) save({ ...changes, deviceToken });
  }

  return { pref, error, refetch, permission, save, allowAndSave };
}
