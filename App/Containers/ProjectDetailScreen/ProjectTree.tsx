import {useRef, useState} from 'react';
import {FlatList} from 'react-native';

import type {ProjectDetails} from '../../Models/ProjectDraft';
import type {TreeRowData} from '../../Models/TreeRows';
import {CommonStyles} from '../../Theme';
import {EmptyTree} from './EmptyTree';
import {LocationDialog, type LocationEdit} from './LocationDialog';
import {styles} from './ProjectDetailScreenStyle';
import {TreeHeader} from './TreeHeader';
import {TreeRow} from './TreeRow';
import {useRevealAddition} from './useRevealAddition';
import {useTreeActions} from './useTreeActions';
import {useTreeRows} from './useTreeRows';

type Props = ProjectDetails & {isReordering: boolean; onReorder: () => void};

/** The screen's scrolling content: the project's cards, then the tree as virtualized flat rows. */
export function ProjectTree({project, contacts, isReordering, onReorder}: Props) {
  const listRef = useRef<FlatList<TreeRowData>>(null);
  const [locationEdit, setLocationEdit] = useState<LocationEdit | null>(null);
  const {rows, statusFilter, toggleLocation, expandLocations, setStatusFilter} = useTreeRows();
  const {expectAddition, listProps} = useRevealAddition(listRef, rows, expandLocations);
  const actions = useTreeActions(project.id, {toggleLocation, setLocationEdit, expectAddition});
  const isArchived = project.status === 'archived';
  const editableMode = isReordering ? 'reorder' : 'edit';
  const mode = isArchived ? 'readOnly' : editableMode;

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={({item, index}) => (
          <TreeRow
            row={item}
            mode={mode}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            actions={actions}
          />
        )}
        initialNumToRender={10}
        windowSize={3}
        ListHeaderComponent={
          <TreeHeader
            project={project}
            contacts={contacts}
            mode={mode}
            statusFilter={statusFilter}
            hasRows={rows.length > 0}
            actions={actions}
            onFilter={setStatusFilter}
            onReorder={onReorder}
          />
        }
        ListEmptyComponent={
          <EmptyTree isReadOnly={isArchived} isFiltered={statusFilter !== null} actions={actions} />
        }
        contentContainerStyle={styles.list}
        style={CommonStyles.fill}
        {...listProps}
      />
      {locationEdit && (
        <LocationDialog
          project={project}
          edit={locationEdit}
          onClose={() => setLocationEdit(null)}
        />
      )}
    </>
  );
}
