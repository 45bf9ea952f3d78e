import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {findNode} from '../../Models/LocationTree';
import {tapFormSchema, type TapFormValues} from '../../Models/TapForm';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';

export type TapForm = ReturnType<typeof useTapForm>;

/** When `storedValues` change, by sync or in the wizard, each unedited field follows them. */
export function useTapForm(storedValues: TapFormValues) {
  const tree = useAppSelector(selectLocationTree);
  // Sync can delete the chosen location while the form is open.
  const schema = tapFormSchema.refine(({locationId}) => findNode(tree, locationId), {
    path: ['locationId'],
    error: 'tapEditor.locationMissing',
  });
  return useForm({
    resolver: zodResolver(schema),
    values: storedValues,
    resetOptions: {keepDirtyValues: true},
  });
}
