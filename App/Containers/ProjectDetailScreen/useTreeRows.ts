import {useCallback, useMemo, useState} from 'react';

import type {TapStatus} from '../../Models/TapStatus';
import {buildTreeRows, listInitiallyExpandedIds} from '../../Models/TreeRows';
import {useAppSelector} from '../../Stores/Hooks';
import {
  selectHistoryByTapId,
  selectLocationTree,
  selectStatusByTapId,
} from '../../Stores/OpenProject/Selectors';
import {selectCountsByLocationId} from '../../Stores/Structure/Selectors';

type TreeView = {
  statusFilter: TapStatus | null;
  /** Applies without a filter. */
  expandedIds: Set<string>;
  /** Applies with a filter, which starts with every location expanded. */
  collapsedIds: Set<string>;
};

/** The open project's visible rows, and the expansion and filter state that selects them. */
export function useTreeRows() {
  const tree = useAppSelector(selectLocationTree);
  const statusByTapId = useAppSelector(selectStatusByTapId);
  const historyByTapId = useAppSelector(selectHistoryByTapId);
  const countsByLocationId = useAppSelector(selectCountsByLocationId);
  const [view, setView] = useState<TreeView>(() => ({
    statusFilter: null,
    expandedIds: new Set(listInitiallyExpandedIds(tree, statusByTapId)),
    collapsedIds: new Set(),
  }));

  const rows = useMemo(() => {
    const {statusFilter, expandedIds, collapsedIds} = view;
    const isExpanded = (id: string) => (statusFilter ? !collapsedIds.has(id) : expandedIds.has(id));
    return buildTreeRows(tree, {historyByTapId, countsByLocationId, isExpanded, statusFilter});
  }, [tree, historyByTapId, countsByLocationId, view]);

  const toggleLocation = useCallback((locationId: string) => {
    setView(current =>
      current.statusFilter
        ? {...current, collapsedIds: toggleMember(current.collapsedIds, locationId)}
        : {...current, expandedIds: toggleMember(current.expandedIds, locationId)},
    );
  }, []);

  /** Also clears the filter, which would hide what is added to these locations. */
  const expandLocations = useCallback((locationIds: string[]) => {
    setView(current => ({
      ...current,
      statusFilter: null,
      expandedIds: new Set([...current.expandedIds, ...locationIds]),
    }));
  }, []);

  const setStatusFilter = useCallback((statusFilter: TapStatus | null) => {
    setView(current => ({...current, statusFilter, collapsedIds: new Set()}));
  }, []);

  return {rows, statusFilter: view.statusFilter, toggleLocation, expandLocations, setStatusFilter};
}

function toggleMember(ids: Set<string>, id: string): Set<string> {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) {
    nextIds.add(id);
  }
  return nextIds;
}
