import { createConvoy } from '@convoy/client/convoy';

import { device } from '../device/device';

// Built on import, so that a relaunch for a background fix has it without any screen.
export const convoy = createConvoy({ device });
