import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {nativePhotoSource} from '../../../../App/Services/Native/NativePhotoSource';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

describe('pickImages', () => {
  it('returns at most maxCount URIs when the picker ignores the limit', async () => {
    const assets = [{uri: 'file:///a.jpg'}, {uri: 'file:///b.jpg'}, {uri: 'file:///c.jpg'}];
    jest.mocked(launchImageLibrary).mockResolvedValue({assets});

    expect(await nativePhotoSource.pickImages(2)).toEqual({
      status: 'picked',
      uris: ['file:///a.jpg', 'file:///b.jpg'],
    });
  });

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission' as const}, 'denied'],
  ])('maps the response %j to %s', async (response, status) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await nativePhotoSource.pickImages(1)).toEqual({status});
  });

  it('rejects on any other error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'others'});

    await expect(nativePhotoSource.pickImages(1)).rejects.toThrow('errorCode others');
  });
});

describe('requestCameraPermission', () => {
  it.each(['android', 'ios'] as const)('requests the permission of %s', async platform => {
    jest.replaceProperty(Platform, 'OS', platform);

    await nativePhotoSource.requestCameraPermission();

    expect(request).toHaveBeenLastCalledWith(`${platform}.permission.CAMERA`);
  });

  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ] as const)('maps %s to %s', async (status, expectedPermission) => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await nativePhotoSource.requestCameraPermission()).toBe(expectedPermission);
  });
});
