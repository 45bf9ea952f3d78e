import {useNavigation} from '@react-navigation/native';
import clamp from 'lodash/clamp';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {AppText} from '../../Components/AppText';
import {useConfirm} from '../../Components/ConfirmProvider';
import {HeaderBar} from '../../Components/HeaderBar';
import {IconButton} from '../../Components/IconButton';
import {formatTime} from '../../Localization/Formatter';
import {useFormatter} from '../../Localization/useFormatter';
import type {TapPhoto} from '../../Models/TapPhoto';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {selectIsArchived} from '../../Stores/OpenProject/Selectors';
import {TapActions} from '../../Stores/Tap/Actions';
import {Colors, CommonStyles} from '../../Theme';
import {PhotoImage} from '../TapPhotos/PhotoImage';
import {styles} from './PhotoViewerScreenStyle';

type Props = {projectId: string; photos: TapPhoto[]; initialPhotoId: string};

export function PhotoGallery({projectId, photos, initialPhotoId}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isArchived = useAppSelector(selectIsArchived);
  const [deletePhoto] = useRequest(TapActions.deletePhoto);
  const {width} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef<FlatList<TapPhoto>>(null);
  const [pageIndex, setPageIndex] = useState(photos.findIndex(({id}) => id === initialPhotoId));
  // A deletion, here or by sync, can leave pageIndex past the end.
  const index = clamp(pageIndex, 0, photos.length - 1);
  const [initialIndex] = useState(index);
  const photo = photos[index] as TapPhoto;

  function showPage(nextIndex: number) {
    setPageIndex(nextIndex);
    listRef.current?.scrollToOffset({offset: nextIndex * width, animated: false});
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await deletePhoto({projectId, photoId: photo.id})).isOk &&
      photos.length === 1
    ) {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.screen}>
      <HeaderBar
        title={t('photos.position', {number: index + 1, total: photos.length})}
        backIcon="close"
        onBack={navigation.goBack}
        actions={
          !isArchived && (
            <IconButton
              icon="delete-outline"
              label={t('photos.delete')}
              isOnHeader
              onPress={confirmDeletion}
            />
          )
        }
      />
      <FlatList
        ref={listRef}
        data={photos}
        style={CommonStyles.fill}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // Each decoded photo takes about 8 MB.
        initialNumToRender={1}
        windowSize={3}
        initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
        onScroll={({nativeEvent}) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        // Keeps the shown page equal to `index` after a rotation or a deletion.
        onContentSizeChange={() => showPage(index)}
        renderItem={({item}) => (
          <View style={{width, height}}>
            <PhotoImage uri={item.uri} isFullScreen />
          </View>
        )}
      />
      <SafeAreaView edges={['left', 'right', 'bottom']}>
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label={t('photos.previous')}
            isOnHeader
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <AppText color={Colors.onStrong} isCentered style={CommonStyles.fill}>
            {`${formatDate(photo.takenAt)} · ${formatTime(photo.takenAt)}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('photos.next')}
            isOnHeader
            isDisabled={index === photos.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      </SafeAreaView>
    </View>
  );
}
