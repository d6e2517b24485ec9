import type { UseQueryResult } from '@tanstack/react-query';

import type { LabelSummary } from '@/domain/label';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { type ItemOverview, loadItem } from '@/services/items/loadItems';
import { loadLabelSummary } from '@/services/labels/loadLabelSummary';

export interface EditorSubject {
  /** Null when adding, and when `itemId` is unknown or deleted. */
  item: ItemOverview | null;
  label: LabelSummary | null;
}

/** Follows the database, so that a label linked on another screen shows in the open editor. */
export function useEditorSubject(ids: {
  itemId?: string;
  labelId?: string;
}): UseQueryResult<EditorSubject> {
  return useDatabaseQuery(['editorSubject', ids], async (services) => {
    const item = ids.itemId ? await loadItem(services, ids.itemId) : null;
    const labelId = item?.labelRecordId ?? ids.labelId;
    return { item, label: labelId ? await loadLabelSummary(services, labelId) : null };
  });
}
