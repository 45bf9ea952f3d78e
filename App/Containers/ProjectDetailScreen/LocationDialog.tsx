import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../Components/ConfirmDialog';
import {TextPromptDialog} from '../../Components/TextPromptDialog';
import {getNextFreeName, renumberName} from '../../Models/LocationNames';
import {
  findNode,
  flattenTree,
  listTapsInTreeOrder,
  type LocationNode,
} from '../../Models/LocationTree';
import type {LocationKind, Project} from '../../Models/Records';
import {listChildLocations} from '../../Models/StructureChanges';
import {requiredNameSchema} from '../../Models/TextSchemas';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {
  selectHistoryByTapId,
  selectLocationTree,
  selectProject,
} from '../../Stores/OpenProject/Selectors';
import type {RequestOutcome} from '../../Stores/Request';
import {StructureActions} from '../../Stores/Structure/Actions';

type Addition = {type: 'add'; parentId: string | null; kind: LocationKind};
export type LocationEdit = Addition | {type: 'rename' | 'duplicate' | 'delete'; locationId: string};

type Props = {project: Project; edit: LocationEdit; onClose: () => void};
type NodeProps = {node: LocationNode; onClose: () => void};

const NODE_DIALOGS = {rename: RenameDialog, duplicate: DuplicateDialog, delete: DeleteDialog};

/** Renders nothing once the location is gone, which a pull can cause at any time. */
export function LocationDialog({project, edit, onClose}: Props) {
  const tree = useAppSelector(selectLocationTree);
  if (edit.type === 'add') {
    const hasParent = edit.parentId === null || findNode(tree, edit.parentId);
    return hasParent ? <AddDialog {...edit} projectId={project.id} onClose={onClose} /> : null;
  }
  const node = findNode(tree, edit.locationId);
  const NodeDialog = NODE_DIALOGS[edit.type];
  return node ? <NodeDialog node={node} onClose={onClose} /> : null;
}

function AddDialog({
  projectId,
  parentId,
  kind,
  onClose,
}: Addition & {projectId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const [addLocations] = useRequest(StructureActions.addLocations);
  const siblings = listChildLocations(useAppSelector(selectLocationTree), parentId);
  const previous = siblings.filter(sibling => sibling.kind === kind).at(-1);
  return (
    <NameDialog
      title={t(`structure.add.${kind}`)}
      initialName={
        previous ? getNextFreeName(previous.name, siblings) : t(`structure.firstName.${kind}`)
      }
      submitLabel={t('common.add')}
      onSubmit={name => addLocations({projectId, parentId, kind, names: [name], taps: []})}
      onClose={onClose}
    />
  );
}

function RenameDialog({node: {location}, onClose}: NodeProps) {
  const {t} = useTranslation();
  const [renameLocation] = useRequest(StructureActions.renameLocation);
  return (
    <NameDialog
      title={t('structure.rename')}
      initialName={location.name}
      submitLabel={t('common.save')}
      onSubmit={name => renameLocation({location, name})}
      onClose={onClose}
    />
  );
}

function DuplicateDialog({node, onClose}: NodeProps) {
  const {t} = useTranslation();
  const {location} = node;
  const [duplicateLocation] = useRequest(StructureActions.duplicateLocation);
  const siblings = listChildLocations(useAppSelector(selectLocationTree), location.parentId);
  const copyName = getNextFreeName(location.name, siblings);
  const renumberingExample = flattenTree(node.children)
    .map(({location: {name}}) => ({from: name, to: renumberName(name, location, copyName)}))
    .find(({from, to}) => from !== to);
  return (
    <NameDialog
      title={t('structure.duplicateTitle', {name: location.name})}
      paragraphs={[
        t('structure.duplicateMessage'),
        renumberingExample ? t('structure.renumberMessage', renumberingExample) : '',
      ]}
      initialName={copyName}
      submitLabel={t('structure.duplicate')}
      onSubmit={name => duplicateLocation({location, name})}
      onClose={onClose}
    />
  );
}

function DeleteDialog({node, onClose}: NodeProps) {
  const {t} = useTranslation();
  const [deleteLocation] = useRequest(StructureActions.deleteLocation);
  const historyByTapId = useAppSelector(selectHistoryByTapId);
  const taps = listTapsInTreeOrder([node]);
  const runs = taps
    .flatMap(({tap}) => historyByTapId.get(tap.id) ?? [])
    .filter(entry => entry.kind === 'run');
  const cascadeMessage = t('structure.deleteCascade', {
    taps: t('structure.tapCount', {count: taps.length}),
    runs: t('structure.runCount', {count: runs.length}),
  });
  const noTapsMessage = t(
    node.children.length > 0 ? 'structure.deleteWithoutTaps' : 'structure.deleteEmpty',
  );
  const {message, confirmLabel} = useReopenWarning(
    [taps.length > 0 ? cascadeMessage : noTapsMessage],
    t('common.delete'),
  );
  return (
    <ConfirmDialog
      title={t('projectActions.deleteTitle', {name: node.location.name})}
      message={message}
      confirmLabel={confirmLabel}
      isDestructive
      onAnswer={async isConfirmed => {
        onClose();
        if (isConfirmed) {
          await deleteLocation(node.location);
        }
      }}
    />
  );
}

type NameDialogProps = {
  title: string;
  paragraphs?: string[];
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<RequestOutcome<void>>;
  onClose: () => void;
};

function NameDialog({
  paragraphs = [],
  initialName,
  submitLabel,
  onSubmit,
  ...props
}: NameDialogProps) {
  const {t} = useTranslation();
  const {message, confirmLabel} = useReopenWarning(paragraphs, submitLabel);
  return (
    <TextPromptDialog
      {...props}
      message={message}
      label={t('structure.name')}
      schema={requiredNameSchema}
      initialText={initialName}
      submitLabel={confirmLabel}
      onSubmit={async name => (await onSubmit(name)).isOk}
    />
  );
}

/**
 * In a completed project the dialog itself is the confirmation to reopen, because iOS cannot
 * present one modal while it dismisses another.
 */
function useReopenWarning(paragraphs: string[], label: string) {
  const {t} = useTranslation();
  const isCompleted = useAppSelector(selectProject)?.status === 'completed';
  const warning = isCompleted ? t('openProject.reopenMessage') : '';
  return {
    message: [...paragraphs, warning].filter(Boolean).join('\n\n'),
    confirmLabel: isCompleted ? t('structure.andReopen', {action: label}) : label,
  };
}
