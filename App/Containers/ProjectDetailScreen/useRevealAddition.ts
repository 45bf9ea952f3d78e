import {useCallback, useEffect, useRef, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

import {findAddition} from '../../Models/TreeDiff';
import {listPathIds, type TreeRowData} from '../../Models/TreeRows';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';

/**
 * After `expectAddition`, expands the tree down to the next location or tap that is added or moved,
 * and scrolls to it. Other additions come from a pull and leave the view as it is.
 */
export function useRevealAddition(
  listRef: RefObject<FlatList<TreeRowData> | null>,
  rows: TreeRowData[],
  expandLocations: (locationIds: string[]) => void,
) {
  const tree = useAppSelector(selectLocationTree);
  const previousTreeRef = useRef(tree);
  const isAdditionExpectedRef = useRef(false);
  const scrollTargetIdRef = useRef<string | null>(null);

  useEffect(() => {
    const addition = isAdditionExpectedRef.current && findAddition(previousTreeRef.current, tree);
    previousTreeRef.current = tree;
    if (addition) {
      isAdditionExpectedRef.current = false;
      scrollTargetIdRef.current = addition.id;
      expandLocations(addition.parentId === null ? [] : listPathIds(tree, addition.parentId));
    }
  }, [tree, expandLocations]);

  const expectAddition = useCallback(() => {
    isAdditionExpectedRef.current = true;
  }, []);

  const listProps: Partial<FlatListProps<TreeRowData>> = {
    // A row can be scrolled to only after its layout, which also changes the content size.
    onContentSizeChange() {
      const index = rows.findIndex(row => row.id === scrollTargetIdRef.current);
      if (index >= 0) {
        scrollTargetIdRef.current = null;
        listRef.current?.scrollToIndex({index, viewPosition: 0.5});
      }
    },
    // The row is not rendered yet. Scrolling towards it renders more rows, which causes a retry.
    onScrollToIndexFailed({index, averageItemLength}) {
      scrollTargetIdRef.current = rows[index]?.id ?? null;
      listRef.current?.scrollToOffset({offset: index * averageItemLength, animated: false});
    },
  };

  return {expectAddition, listProps};
}
