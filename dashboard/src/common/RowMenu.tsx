import { ActionIcon, Menu } from "@mantine/core";
import type { IconType } from "react-icons";
import { IoEllipsisHorizontal } from "react-icons/io5";

interface RowMenuProps {
  rowName: string;
  items: { label: string; icon: IconType; isDestructive?: boolean; onClick: () => void }[];
}

export function RowMenu({ rowName, items }: RowMenuProps) {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={44}
          radius="50%"
          aria-label={`Actions for ${rowName}`}
        >
          <IoEllipsisHorizontal size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {items.map(({ label, icon: Icon, isDestructive, onClick }) => (
          <Menu.Item
            key={label}
            color={isDestructive ? "danger" : undefined}
            leftSection={<Icon size={18} />}
            onClick={onClick}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
