import {useNavigation} from '@react-navigation/native';
import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {LazyOverflowMenu, type LazyOverflowMenuHandle} from '../../Components/LazyOverflowMenu';
import {TapProgressBar} from '../../Components/TapProgressBar';
import {useFormatter} from '../../Localization/useFormatter';
import {countOpenTaps, isCompletionOutdated} from '../../Models/Completion';
import type {ProjectProgress} from '../../Models/ProjectList';
import type {Project} from '../../Models/Records';
import {countStatuses} from '../../Models/TapStatus';
import {useAppSelector} from '../../Stores/Hooks';
import {selectStartOfTodayMs, selectProjectProgress} from '../../Stores/ProjectList/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {useProjectMenu} from '../Shared/useProjectMenu';
import {styles} from './ProjectsScreenStyle';

const NO_COUNTS = countStatuses([]);

type Props = {project: Project; onRepeat: (project: Project) => void};

export const ProjectCard = memo(function ProjectCard({project, onRepeat}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const menuRef = useRef<LazyOverflowMenuHandle>(null);
  const {menuItems} = useProjectMenu(project, {onRepeat: () => onRepeat(project)});
  const progress = useAppSelector(state => selectProjectProgress(state, project.id));
  const counts = progress?.counts ?? NO_COUNTS;
  const statusText = useStatusText(project, progress);
  const subtitle = [project.customerName, project.city].filter(Boolean).join(' · ');
  const passedCountText = counts.total > 0 ? `${counts.passed} ` : '';
  const totalText = progress
    ? t(counts.total > 0 ? 'projects.ofTapsPassed' : 'projects.noTaps', {count: counts.total})
    : '';

  return (
    <View style={styles.cardFrame}>
      <Pressable
        role="button"
        aria-label={[project.name, subtitle, passedCountText + totalText, statusText].join(', ')}
        onPress={() => navigation.navigate('ProjectDetail', {projectId: project.id})}
        onLongPress={() => menuRef.current?.open()}
        style={({pressed}) => [styles.card, pressed && CommonStyles.pressed]}
      >
        <View style={styles.cardTitle}>
          <AppText variant="rowStrong" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText color={Colors.textMuted} numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <TapProgressBar counts={counts} />
        <View style={styles.cardFooter}>
          <AppText>
            <AppText style={styles.passedCount}>{passedCountText}</AppText>
            {totalText}
          </AppText>
          <AppText color={isCompletionOutdated(project, counts) ? Colors.failed : Colors.textMuted}>
            {statusText}
          </AppText>
        </View>
      </Pressable>
      <View style={styles.cardMenu}>
        <LazyOverflowMenu
          ref={menuRef}
          label={t('projects.actionsFor', {name: project.name})}
          buildItems={() => menuItems}
        />
      </View>
    </View>
  );
});

/** The completion, or else the day of the latest work. Empty until `progress` is loaded. */
function useStatusText(project: Project, progress: ProjectProgress | undefined): string {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormatter();
  const startOfTodayMs = useAppSelector(selectStartOfTodayMs);
  if (!progress) {
    return '';
  }
  if (isCompletionOutdated(project, progress.counts)) {
    return t('projects.openAgain', {count: countOpenTaps(progress.counts)});
  }
  if (project.status !== 'completed') {
    // The archive shows dates too, which tell the repeats of one building apart.
    return formatRelativeDay(progress.lastResultAt ?? project.createdAt, startOfTodayMs);
  }
  const {skipped} = progress.counts;
  return skipped > 0
    ? `${t('projects.completed')} · ${t('projectDetail.statusCount.skipped', {value: skipped})}`
    : t('projects.completed');
}
