import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export function ToHome(): ReactElement {
  return <Redirect href="/home" />;
}
