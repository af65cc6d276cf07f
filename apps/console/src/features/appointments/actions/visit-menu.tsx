import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis } from 'lucide-react';
import { useRef, useState } from 'react';
import type { VisitCommand } from './visit-commands';

interface VisitMenuProps {
  label: string;
  commands: VisitCommand[];
  isBusy: boolean;
  onSelect: (command: VisitCommand) => void;
}

/** Mounts the menu at its first use, because a closed one is the costliest part of a row. */
export function VisitMenu({ label, commands, isBusy, onSelect }: VisitMenuProps) {
  const [isMounted, setIsMounted] = useState(false);
  const buttonRef = useRef<HTMLButtonElement>(null);
  const button = (
    <ActionIcon
      ref={buttonRef}
      variant="subtle"
      size="input-sm"
      aria-label={label}
      aria-haspopup="menu"
      onClick={() => setIsMounted(true)}
    >
      <Ellipsis size={18} />
    </ActionIcon>
  );
  if (!isMounted) return button;

  return (
    <Menu
      defaultOpened
      // A menu that mounts open has recorded no element to return the focus to.
      onDismiss={() => buttonRef.current?.focus({ preventScroll: true })}
      position="bottom-end"
      withinPortal={false}
      floatingStrategy="fixed"
      withInitialFocusPlaceholder={false}
    >
      <Menu.Target>{button}</Menu.Target>
      <Menu.Dropdown>
        {commands.map((command) => (
          <Menu.Item key={command.action} disabled={isBusy} onClick={() => onSelect(command)}>
            {command.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
