import {createContext, useContext} from 'react';

import type {Views} from '../Services/Views';

export const ViewsContext = createContext<Views | null>(null);

/** The native views that the entry point handed to `createApp`. */
export function useViews(): Views {
  const views = useContext(ViewsContext);
  if (!views) {
    throw new Error('useViews needs a ViewsContext provider');
  }
  return views;
}
