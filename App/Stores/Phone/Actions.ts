import {createAction} from '@reduxjs/toolkit';

export const PhoneActions = {
  appVersionRead: createAction<string>('phone/appVersionRead'),
  foregroundChanged: createAction<boolean>('phone/foregroundChanged'),
  networkChanged: createAction<boolean>('phone/networkChanged'),
  openAppSettings: createAction('phone/openAppSettings'),
};
