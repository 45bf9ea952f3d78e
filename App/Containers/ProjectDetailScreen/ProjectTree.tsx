import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import {Callout} from '../../Components/Callout';
import type {ProjectDetails} from '../../Models/ProjectDraft';
import type {TreeRowData} from '../../Models/TreeRows';
import {CommonStyles} from '../../Theme';
import {CompletionCallout} from './CompletionCallout';
import {CustomerCard} from './CustomerCard';
import {EmptyTree} from './EmptyTree';
import {LocationDialog, type LocationEdit} from './LocationDialog';
import {styles} from './ProjectDetailScreenStyle';
import {SummaryCard} from './SummaryCard';
import {TreeRow} from './TreeRow';
import {TreeToolbar} from './TreeToolbar';
import {useRevealAddition} from './useRevealAddition';
import {useTreeActions} from './useTreeActions';
import {useTreeRows} from './useTreeRows';

type Props = ProjectDetails & {isReordering: boolean; onReorder: () => void};

/** The screen's scrolling content: the project's cards, then the tree as virtualized flat rows. */
export function ProjectTree({project, contacts, isReordering, onReorder}: Props) {
  const {t} = useTranslation();
  const listRef = useRef<FlatList<TreeRowData>>(null);
  const [locationEdit, setLocationEdit] = useState<LocationEdit | null>(null);
  const {rows, statusFilter, toggleLocation, expandLocations, setStatusFilter} = useTreeRows();
  const {expectAddition, listProps} = useRevealAddition(listRef, rows, expandLocations);
  const actions = useTreeActions(project.id, {toggleLocation, setLocationEdit, expectAddition});
  const isArchived = project.status === 'archived';
  const editableMode = isReordering ? 'reorder' : 'edit';
  const mode = isArchived ? 'readOnly' : editableMode;

  const header = (
    <View style={styles.listHeader}>
      {isArchived && <Callout tone="neutral" icon="lock-outline" message={t('errors.archived')} />}
      <CompletionCallout project={project} />
      <SummaryCard statusFilter={statusFilter} onFilter={setStatusFilter} />
      <CustomerCard project={project} contacts={contacts} />
      {(rows.length > 0 || statusFilter) && (
        <TreeToolbar
          mode={mode}
          statusFilter={statusFilter}
          actions={actions}
          onClearFilter={() => setStatusFilter(null)}
          onReorder={onReorder}
        />
      )}
    </View>
  );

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
        initialNumToRender={12}
        windowSize={5}
        ListHeaderComponent={header}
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
