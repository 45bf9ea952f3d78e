import {useEffect, useImperativeHandle, useRef, useState, type Ref} from 'react';

import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {OverflowMenu, type MenuItem, type OverflowMenuHandle} from './OverflowMenu';

export type LazyOverflowMenuHandle = {open: () => void};

type Props = {
  label: string;
  icon?: IconName;
  buildItems: () => MenuItem[];
  ref?: Ref<LazyOverflowMenuHandle>;
};

/** For the rows of a long list: a plain button that becomes an `OverflowMenu` when first opened. */
export function LazyOverflowMenu({label, icon = 'dots-vertical', buildItems, ref}: Props) {
  const menuRef = useRef<OverflowMenuHandle>(null);
  const [openCount, setOpenCount] = useState(0);
  const open = () => setOpenCount(count => count + 1);

  useImperativeHandle(ref, () => ({open}), []);
  useEffect(() => {
    menuRef.current?.open();
  }, [openCount]);

  return openCount === 0 ? (
    <IconButton icon={icon} label={label} onPress={open} />
  ) : (
    <OverflowMenu ref={menuRef} icon={icon} label={label} items={buildItems()} />
  );
}
