import { Box, Menu, Modal, Text, UnstyledButton, useMantineColorScheme } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import {
  IoCheckmark,
  IoChevronUp,
  IoContrastOutline,
  IoKeyOutline,
  IoLogOutOutline,
  IoMoonOutline,
  IoSunnyOutline,
} from "react-icons/io5";

import { getInitials } from "@/utils/text";

import { PasswordForm } from "../auth/PasswordForm";
import { useSession } from "../auth/sessionContext";
import { useSignOut } from "../auth/useSignOut";
import { t } from "../i18n";
import classes from "./Shell.module.css";

const COLOR_SCHEMES = [
  { value: "auto", label: "Same as this device", icon: IoContrastOutline },
  { value: "light", label: "Light", icon: IoSunnyOutline },
  { value: "dark", label: "Dark", icon: IoMoonOutline },
] as const;

export function AccountMenu() {
  const { user } = useSession();
  const signOut = useSignOut();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const [isPasswordDialogOpen, passwordDialog] = useDisclosure();

  return (
    <>
      <Menu position="top-start" width={230}>
        <Menu.Target>
          <UnstyledButton className={classes.link} p={6} aria-label={`Account: ${user.name}`}>
            <span className={classes.avatar}>{getInitials(user.name)}</span>
            <Box flex={1} miw={0}>
              <Text fw={700} c="white" truncate>
                {user.name}
              </Text>
              <Text size="xs">{t(`role.${user.role}`)}</Text>
            </Box>
            <IoChevronUp size={16} />
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>Appearance</Menu.Label>
          {COLOR_SCHEMES.map(({ value, label, icon: Icon }) => (
            <Menu.Item
              key={value}
              leftSection={<Icon size={18} />}
              rightSection={value === colorScheme && <IoCheckmark size={18} />}
              aria-current={value === colorScheme}
              onClick={() => setColorScheme(value)}
            >
              {label}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item leftSection={<IoKeyOutline size={18} />} onClick={passwordDialog.open}>
            {t("password.title")}
          </Menu.Item>
          <Menu.Item color="danger" leftSection={<IoLogOutOutline size={18} />} onClick={signOut}>
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      <Modal
        title={t("password.title")}
        opened={isPasswordDialogOpen}
        closeOnClickOutside={false}
        onClose={passwordDialog.close}
      >
        <PasswordForm
          currentPasswordLabel={t("password.current")}
          cancelLabel={t("common.cancel")}
          onCancel={passwordDialog.close}
          onSaved={passwordDialog.close}
        />
      </Modal>
    </>
  );
}
