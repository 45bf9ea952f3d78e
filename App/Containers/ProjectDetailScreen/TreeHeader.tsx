import {memo} from 'react';
import {View} from 'react-native';

import type {ProjectDetails} from '../../Models/ProjectDraft';
import type {TapStatus} from '../../Models/TapStatus';
import {ArchivedCallout} from '../Shared/ArchivedCallout';
import {CompletionCallout} from './CompletionCallout';
import {CustomerCard} from './CustomerCard';
import type {TreeMode} from './LocationRow';
import {styles} from './ProjectDetailScreenStyle';
import {SummaryCard} from './SummaryCard';
import {TreeToolbar} from './TreeToolbar';
import type {TreeActions} from './useTreeActions';

type Props = ProjectDetails & {
  mode: TreeMode;
  statusFilter: TapStatus | null;
  hasRows: boolean;
  actions: TreeActions;
  onFilter: (status: TapStatus | null) => void;
  onReorder: () => void;
};

/** Everything above the first row. Expanding a location does not re-render it. */
export const TreeHeader = memo(function TreeHeader({
  project,
  contacts,
  mode,
  statusFilter,
  hasRows,
  actions,
  onFilter,
  onReorder,
}: Props) {
  return (
    <View style={styles.listHeader}>
      {mode === 'readOnly' && <ArchivedCallout />}
      <CompletionCallout project={project} />
      {/* The summary's filter would hide the siblings that a row moves past. */}
      {mode !== 'reorder' && (
        <>
          <SummaryCard statusFilter={statusFilter} onFilter={onFilter} />
          <CustomerCard project={project} contacts={contacts} />
        </>
      )}
      {(hasRows || statusFilter) && (
        <TreeToolbar
          mode={mode}
          statusFilter={statusFilter}
          actions={actions}
          onClearFilter={() => onFilter(null)}
          onReorder={onReorder}
        />
      )}
    </View>
  );
});
