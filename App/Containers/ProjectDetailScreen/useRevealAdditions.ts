import {useEffect, useRef, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

import {findAddition, listPathIds, type TreeRowData} from '../../Models/TreeRows';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';

type RevealProps = Pick<
  FlatListProps<TreeRowData>,
  'onContentSizeChange' | 'onScrollToIndexFailed'
>;

/**
 * Expands the tree down to a location or tap that was added or moved, and scrolls to it. Returns
 * props for the list.
 */
export function useRevealAdditions(
  listRef: RefObject<FlatList<TreeRowData> | null>,
  rows: TreeRowData[],
  expandLocations: (locationIds: string[]) => void,
): RevealProps {
  const tree = useAppSelector(selectLocationTree);
  const previousTreeRef = useRef(tree);
  const targetIdRef = useRef<string | null>(null);

  useEffect(() => {
    const addition = findAddition(previousTreeRef.current, tree);
    previousTreeRef.current = tree;
    if (addition) {
      targetIdRef.current = addition.id;
      expandLocations(addition.parentId === null ? [] : listPathIds(tree, addition.parentId));
    }
  }, [tree, expandLocations]);

  return {
    // A row can be scrolled to only after its layout, which also changes the content size.
    onContentSizeChange() {
      const index = rows.findIndex(row => row.id === targetIdRef.current);
      if (index >= 0) {
        targetIdRef.current = null;
        listRef.current?.scrollToIndex({index, viewPosition: 0.5});
      }
    },
    // The row is not rendered yet. Scrolling towards it renders more rows and triggers a retry.
    onScrollToIndexFailed({index, averageItemLength}) {
      targetIdRef.current = rows[index]?.id ?? null;
      listRef.current?.scrollToOffset({offset: index * averageItemLength, animated: false});
    },
  };
}
