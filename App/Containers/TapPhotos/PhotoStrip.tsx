import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet} from 'react-native';

import type {TapReference} from '../../Stores/Tap/Actions';
import {Colors, Metrics, Spacing} from '../../Theme';
import type {Navigation} from '../Root/Routes';
import {PhotoImage} from './PhotoImage';
import {TapLoadError} from './TapLoadError';
import {useTapDetails} from './useTapDetails';

const TILE_SIZE = 100;

/** The tap's thumbnails, each of which opens the viewer. Renders nothing without photos. */
export function PhotoStrip({projectId, tapId}: TapReference) {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const photos = useTapDetails(tapId)?.photos;

  if (!photos?.length) {
    return <TapLoadError tapId={tapId} />;
  }
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.tiles}>
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t('photos.position', {number: index + 1, total: photos.length})}
          onPress={() => navigation.navigate('PhotoViewer', {projectId, tapId, photoId: photo.id})}
          style={({pressed}) => [styles.tile, pressed && styles.pressed]}
        >
          <PhotoImage uri={photo.thumbnailUri} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  tiles: {gap: Spacing.sm},
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Metrics.controlRadius,
    backgroundColor: Colors.pendingSurface,
  },
  pressed: {opacity: 0.7},
});
