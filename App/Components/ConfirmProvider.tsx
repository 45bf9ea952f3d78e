import {createContext, useCallback, useContext, useState, type ReactNode} from 'react';

import {ConfirmDialog, type ConfirmOptions} from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type PendingConfirmation = {options: ConfirmOptions; resolve: (isConfirmed: boolean) => void};

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmProvider')),
);

/** Do not call the returned function while another dialog is open; see `Dialog`. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setPending({options, resolve})),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <ConfirmDialog
          {...pending.options}
          onAnswer={isConfirmed => {
            setPending(null);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}
