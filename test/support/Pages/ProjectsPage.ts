import {screen} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import {press, selectMenuItem} from '../Interactions';

/** Matches the label of a project card or a tree row, which starts with its name. */
export function matchRowName(name: string): RegExp {
  return new RegExp(`^${escapeRegExp(name)},`);
}

export const projectsPage = {
  queryCard: (name: string) => screen.queryByRole('button', {name: matchRowName(name)}),
  openProject: (name: string) => press(matchRowName(name)),
  openTab: (label: 'Active' | 'Archived') => press(label, 'tab'),
  selectAction: (name: string, action: string) => selectMenuItem(`Actions for ${name}`, action),
};
