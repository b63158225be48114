import { Box, Stack, Text, Title } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import illustrationUrl from "@/assets/brand/sign-in-illustration.svg";

import { configQuery } from "../api/queries";
import { Wordmark } from "../common/Wordmark";
import classes from "./AuthLayout.module.css";

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthLayout({ title, description, children }: AuthLayoutProps) {
  const { data: config } = useQuery(configQuery);
  return (
    <main className={classes.page}>
      <div className={classes.card}>
        <Stack p="xl" pb={0}>
          <Box c="brand">
            <Wordmark departmentName={config?.departmentName} />
          </Box>
          <Box mt="xs">
            <Title order={1}>{title}</Title>
            <Text c="dimmed" mt={4}>
              {description}
            </Text>
          </Box>
          {children}
        </Stack>
        <img src={illustrationUrl} alt="" className={classes.illustration} />
      </div>
    </main>
  );
}
