import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText} from '../../Components/AppText';
import {PROJECT_TABS} from '../../Models/ProjectList';
import {useAppSelector} from '../../Stores/Hooks';
import {ProjectListActions} from '../../Stores/ProjectList/Actions';
import {selectProjectTab} from '../../Stores/ProjectList/Selectors';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './ProjectsScreenStyle';

export function ProjectTabs() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedTab = useAppSelector(selectProjectTab);
  return (
    <View role="tablist" style={styles.tabs}>
      {PROJECT_TABS.map(tab => (
        <Pressable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => dispatch(ProjectListActions.openTab(tab))}
          style={({pressed}) => [
            styles.tab,
            tab === selectedTab && styles.selectedTab,
            pressed && CommonStyles.pressedOnHeader,
          ]}
        >
          <AppText
            variant="rowStrong"
            color={tab === selectedTab ? Colors.onHeader : Colors.onHeaderMuted}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {t(`projects.tab.${tab}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
