import type {ParseKeys} from 'i18next';

export type Notice = {
  tone: 'positive' | 'negative' | 'neutral';
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
};

export type NoticeState = {latest: Notice | null};

export const INITIAL_NOTICE_STATE: NoticeState = {latest: null};
