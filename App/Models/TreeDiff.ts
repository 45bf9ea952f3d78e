import {flattenTree, type LocationNode} from './LocationTree';

/** The first location or tap of `tree` that is new or has another parent than in `previousTree`. */
export function findAddition(
  previousTree: LocationNode[],
  tree: LocationNode[],
): {id: string; parentId: string | null} | undefined {
  if (previousTree === tree) {
    return undefined;
  }
  const previousParentIds = new Map(listParentIds(previousTree));
  const addition = listParentIds(tree).find(
    ([id, parentId]) => previousParentIds.get(id) !== parentId,
  );
  return addition && {id: addition[0], parentId: addition[1]};
}

function listParentIds(tree: LocationNode[]): [id: string, parentId: string | null][] {
  return flattenTree(tree)
    .flatMap(node => [node.location, ...node.taps])
    .map(record => [record.id, 'locationId' in record ? record.locationId : record.parentId]);
}
