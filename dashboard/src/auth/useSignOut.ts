import { useMutation } from "@tanstack/react-query";

import { api, callApi } from "../api/client";
import { useTokenStore } from "../api/tokenStore";

/** Forgets the token even when the server cannot be told. */
export function useSignOut(): () => void {
  const { mutate } = useMutation({
    mutationFn: () => callApi(api.POST("/auth/logout")),
    onSettled: () => useTokenStore.setState({ token: null }),
  });
  return () => mutate();
}
