import {useTranslation} from 'react-i18next';

import {TextPromptDialog} from '../../Components/TextPromptDialog';
import {getNextFreeName, renumberName} from '../../Models/LocationNames';
import {findNode, flattenTree, type LocationNode} from '../../Models/LocationTree';
import type {LocationKind, Project} from '../../Models/Records';
import {listChildLocations} from '../../Models/StructureChanges';
import {requiredNameSchema} from '../../Models/TextSchemas';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';
import type {RequestOutcome} from '../../Stores/Request';
import {StructureActions} from '../../Stores/Structure/Actions';
import {useReopenWarning} from '../Shared/useReopenWarning';
import {DeleteLocationDialog} from './DeleteLocationDialog';

type Addition = {type: 'add'; parentId: string | null; kind: LocationKind};
export type LocationEdit = Addition | {type: 'rename' | 'duplicate' | 'delete'; locationId: string};

type Props = {project: Project; edit: LocationEdit; onClose: () => void};
type NodeProps = {node: LocationNode; onClose: () => void};

const NODE_DIALOGS = {
  rename: RenameDialog,
  duplicate: DuplicateDialog,
  delete: DeleteLocationDialog,
};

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

type NameDialogProps = {
  title: string;
  paragraphs?: string[];
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<RequestOutcome<void>>;
  onClose: () => void;
};

function NameDialog({paragraphs = [], initialName, onSubmit, ...props}: NameDialogProps) {
  const {t} = useTranslation();
  const message = useReopenWarning(paragraphs);
  return (
    <TextPromptDialog
      {...props}
      message={message}
      label={t('structure.name')}
      schema={requiredNameSchema}
      initialText={initialName}
      onSubmit={async name => (await onSubmit(name)).isOk}
    />
  );
}
