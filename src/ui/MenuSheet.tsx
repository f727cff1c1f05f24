import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';

import { IconAvatar } from './Avatar';
import { IconButton } from './Button';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

/** A sheet of actions. It closes before the chosen action runs. */
export function MenuSheet({
  title,
  subtitle,
  items,
  onClose,
}: MenuProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            titleColor={item.isDestructive ? 'danger' : 'textPrimary'}
            leading={
              <IconAvatar icon={item.icon} tone={item.isDestructive ? 'danger' : 'accent'} />
            }
            isDisabled={item.isDisabled}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** An icon button that opens a `MenuSheet`. */
export function MenuButton({
  label,
  icon = Ellipsis,
  ...menu
}: MenuProps & { label: string; icon?: LucideIcon }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}
