/** Hands the app stand-ins: a simulated phone in a browser, and only a fake push service on a phone. */
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Each root imports modules that exist on its platform only.
const { Root } = Platform.OS === "web" ? require("./preview/PreviewRoot") : require("./PhoneRoot");

registerRootComponent(Root);
