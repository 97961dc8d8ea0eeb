import type { ViewDraft } from '@family-office/core/schemas/views';
import type { Href } from 'expo-router';

/** The view editor, on a saved view or on the start of a new one. */
export function editorHref(target: { viewId: string } | { draft: ViewDraft }): Href {
  return {
    pathname: '/views/edit',
    params: 'viewId' in target ? target : { draft: JSON.stringify(target.draft) },
  };
}
