import { registerRootComponent } from "expo";

import { AppRoot } from "@/bootstrap/AppRoot";
import { readAppConfig } from "@/bootstrap/config";
import { createServices } from "@/bootstrap/createServices";
import { registerBackgroundTask } from "@/bootstrap/registerBackgroundTask";
import { expoDevice, expoViews } from "@/device/expo";

const services = createServices(expoDevice, readAppConfig());

registerBackgroundTask(services);
registerRootComponent(() => <AppRoot services={services} views={expoViews} />);
