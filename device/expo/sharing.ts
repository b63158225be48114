import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { Sharing } from "../types";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async openFile(uri, mime) {
    if (Platform.OS === "android") {
      await startActivityAsync("android.intent.action.VIEW", {
        data: new File(uri).contentUri,
        type: mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } else {
      // iOS has no view intent; its share sheet offers the installed viewers.
      await shareAsync(uri);
    }
  },
};
