import { Box, Burger, Drawer, Flex, Group, Stack } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { Outlet } from "react-router";

import { useSession } from "../auth/sessionContext";
import { Wordmark } from "../common/Wordmark";
import classes from "./Shell.module.css";
import { Sidebar } from "./Sidebar";

const SIDEBAR_WIDTH = 248;

export function Shell() {
  const { config } = useSession();
  const [isDrawerOpen, drawer] = useDisclosure();

  return (
    <Flex>
      <Box visibleFrom="lg" w={SIDEBAR_WIDTH} flex="none" className={classes.rail}>
        <Sidebar />
      </Box>
      <Drawer
        opened={isDrawerOpen}
        onClose={drawer.close}
        size={SIDEBAR_WIDTH}
        padding={0}
        radius={0}
        withCloseButton={false}
      >
        <Sidebar onNavigate={drawer.close} />
      </Drawer>
      <Stack flex={1} miw={0} mih="100dvh" gap={0}>
        <Group hiddenFrom="lg" className={classes.topBar}>
          <Burger color="white" aria-label="Open menu" onClick={drawer.open} />
          <Wordmark departmentName={config.departmentName} />
        </Group>
        <Stack component="main" flex={1} p={{ base: "md", sm: 24 }}>
          <Outlet />
        </Stack>
      </Stack>
    </Flex>
  );
}
